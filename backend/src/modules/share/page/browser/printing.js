// Buttons do nothing without a script, so the styles hide them until this runs.
document.documentElement.classList.add("scripted");

document.addEventListener("click", ({ target }) => {
  if (target.closest(".print")) window.print();
});
