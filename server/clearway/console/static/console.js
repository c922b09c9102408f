for (const button of document.querySelectorAll('[data-dialog-id]')) {
  const dialog = document.getElementById(button.dataset.dialogId);
  button.addEventListener('click', () => dialog.showModal());
}

document.querySelector('[data-go-back]')?.addEventListener('click', () => history.back());

// On a narrow screen the navigation scrolls sideways and could hide the current section.
const currentLink = document.querySelector('.sections [aria-current]');
currentLink?.parentElement.scrollTo({
  left: currentLink.offsetLeft - (innerWidth - currentLink.offsetWidth) / 2,
});
