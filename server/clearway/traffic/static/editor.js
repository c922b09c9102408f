// Links each row of the road list to its line and arrows on the map. The checkboxes hold the state.
for (const row of document.querySelectorAll('.option')) {
  const { index } = row.dataset;
  const line = document.getElementById(`stretch-${index}`);
  const checkboxes = [...row.querySelectorAll('input')];
  const isSelected = () => checkboxes.some(checkbox => checkbox.checked);

  const drawSelection = () => {
    line.classList.toggle('selected', isSelected());
    checkboxes.forEach((checkbox, directionIndex) => {
      const arrow = document.getElementById(`arrow-${index}-${directionIndex}`);
      arrow.classList.toggle('selected', checkbox.checked);
    });
  };

  line.addEventListener('click', () => {
    const checked = !isSelected();
    for (const checkbox of checkboxes) {
      checkbox.checked = checked;
    }
    drawSelection();
    row.closest('details').open = true;
    const list = row.closest('.road-list');
    list.scrollTop = row.offsetTop - (list.clientHeight - row.clientHeight) / 2;
  });
  row.addEventListener('change', drawSelection);
  row.addEventListener('pointerenter', () => line.classList.add('highlighted'));
  row.addEventListener('pointerleave', () => line.classList.remove('highlighted'));
  drawSelection();
}
