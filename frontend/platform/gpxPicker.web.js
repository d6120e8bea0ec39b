export const pickGpxFile = () =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    const finish = () => {
      input.remove();
      resolve(input.files[0] ?? null);
    };
    Object.assign(input, { type: "file", hidden: true });
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    // Safari reports no choice from an input that is outside the document.
    document.body.append(input);
    input.click();
  });
