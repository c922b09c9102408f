body {
  background: #0b1224;
  color-scheme: dark;
}
/* A phone draws no focus ring or permanent scrollbar; each field shows focus with its border. */
input {
  outline: none;
}
* {
  scrollbar-width: none;
}
.workbench {
  flex: 1;
  display: flex;
  justify-content: center;
  align-items: center;
}
.phone {
  width: 390px;
  height: 844px;
  max-height: 92vh;
  border: 10px solid #000;
  border-radius: 40px;
}
