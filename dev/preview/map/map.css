.map-view {
  position: absolute;
  inset: 0;
  isolation: isolate;
}
.map-canvas {
  height: 100%;
}
.map-canvas canvas {
  outline: none;
}
.map-canvas .maplibregl-marker {
  pointer-events: none;
}
.map-attribution {
  position: absolute;
  padding: 1px 6px 2px;
  border-radius: 6px;
  background: rgb(0 8 20 / 72%);
  color: #d5dcf2;
  font: 12px Barlow-Medium;
}
.map-accuracy {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 1px;
  height: 1px;
  overflow: visible;
}
.map-accuracy circle {
  r: var(--accuracy-radius);
}
