for (const button of document.querySelectorAll('[data-dialog-id]')) {
  const dialog = document.getElementById(button.dataset.dialogId);
  button.addEventListener('click', () => dialog.showModal());
}

document.querySelector('[data-go-back]')?.addEventListener('click', () => history.back());
