// Buttons do nothing without a script, so the styles hide them until this runs.
document.documentElement.classList.add("scripted");

/** Where the clipboard is refused, the address is left selected for the reader to copy. */
async function copyAddress(button) {
  const address = document.querySelector(".address");
  getSelection().selectAllChildren(address);
  const label = button.querySelector("span");
  try {
    await navigator.clipboard.writeText(address.textContent);
    label.textContent = "Copied";
  } catch {
    label.textContent = "Copy the selected address";
  }
}

document.addEventListener("click", ({ target }) => {
  if (target.closest(".print")) window.print();
  if (target.closest(".copy")) copyAddress(target.closest(".copy"));
});
