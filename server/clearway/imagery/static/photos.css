.rejections li { justify-content: start; }

.photos { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr)); gap: 24px; margin: 0; padding: 0; list-style: none; }
.photos li { display: grid; grid-template-columns: minmax(0, 1fr) auto; align-items: center; column-gap: 12px; }
.photos li > a { grid-column: 1 / 3; margin-bottom: 12px; border-radius: 12px; }
.photos li > strong { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.photos li > .button { grid-area: 2 / 2 / 4 / 3; }
.photos img { display: block; width: 100%; aspect-ratio: 4 / 3; border-radius: 12px; background: var(--raised); object-fit: cover; }
