/* The road search, and the editor with its list of stretches and its map. */
.road-search { max-width: 560px; }
.road-results { padding: 0; overflow: hidden; }
.road-results button { display: grid; grid-template-columns: auto 1fr auto; align-items: center; gap: 12px; width: 100%; padding: 12px var(--card-padding); border: 0; outline-offset: -2px; background: none; color: inherit; font: inherit; text-align: left; cursor: pointer; }
.road-results button + button { border-top: 1px solid var(--border); }
.road-results button:hover { background: var(--raised); }

.editor { --selection: var(--warning); display: grid; grid-template-columns: minmax(0, 1fr) 450px; gap: 16px; }
.editor:has(option[value='0']:checked) { --selection: var(--danger); }
.editor-panel { --card-padding: 16px; padding-top: 0; overflow: hidden; }
.editor-fields { display: flex; flex-wrap: wrap; gap: 16px 12px; }
.editor-fields .field { flex: 1 1 170px; }
.editor-fields .field:last-child { flex-basis: 220px; }

.road-list { position: relative; flex: 1 0 300px; margin-inline: -16px; overflow-y: auto; border-bottom: 1px solid var(--border); contain: size; }
.road-list details + details { border-top: 1px solid var(--border); }
.road-list summary { position: sticky; top: 0; display: flex; align-items: center; gap: 8px; min-height: 48px; padding: 0 12px; outline-offset: -2px; background: var(--surface); cursor: pointer; }
.road-list summary:hover { background: var(--raised); }
.road-list [open] summary .icon { rotate: 90deg; }
.road-list details:has(:checked) summary { color: var(--accent); }
.option { display: grid; grid-template-columns: 1fr 1fr; gap: 4px 8px; padding: 0 16px 12px; }
.option small { grid-column: 1 / 3; }
.option .choice { gap: 8px; min-height: 44px; padding: 0 12px; }

.road-map { --road-width: 12px; position: relative; order: -1; align-self: start; overflow: hidden; border: 1px solid var(--border); border-radius: 16px; background: #0e1730; }
.road-map[data-width-m='800'] { --road-width: 8px; }
.road-map[data-width-m='1600'] { --road-width: 5px; }
.road-map > svg { display: block; fill: none; stroke-linecap: round; stroke-linejoin: round; }
.road-map > small { position: absolute; right: 0; bottom: 0; padding: 4px 12px; border-radius: 12px 0 0; background: #0e1730; font-size: 0.8125rem; }
.road-map text { fill: #d5dcf2; stroke: #0e1730; stroke-width: 4px; font-size: 14px; font-weight: 600; text-anchor: middle; paint-order: stroke; pointer-events: none; user-select: none; }
.buildings { fill: #1c2848; fill-rule: evenodd; stroke: #2b3a63; }
.view-centre { fill: var(--text); stroke: var(--background); stroke-width: 2px; pointer-events: none; }
.road { stroke: #5a6c9f; stroke-width: var(--road-width); }
.road.unnamed { stroke: #3c4c7a; stroke-width: calc(var(--road-width) * 0.6); }
.scale { stroke: var(--secondary); stroke-width: 2px; }

.stretch { stroke: transparent; stroke-width: calc(var(--road-width) + 4px); cursor: pointer; }
.stretch:hover,
.stretch.highlighted { stroke: var(--accent); }
.stretch.selected { stroke: var(--selection); }
.arrow { stroke-width: 2.5px; pointer-events: none; }
.arrow.selected { stroke: var(--background); }

.road-map .button { position: absolute; width: 48px; padding: 0; font-size: 1.25rem; }
.road-map .north { top: 12px; left: calc(50% - 24px); rotate: -90deg; }
.road-map .east { top: calc(50% - 24px); right: 12px; }
.road-map .south { bottom: 12px; left: calc(50% - 24px); rotate: 90deg; }
.road-map .west { top: calc(50% - 24px); left: 12px; rotate: 180deg; }
.road-map .zoom-in { top: 12px; right: 12px; }
.road-map .zoom-out { top: 68px; right: 12px; }

@media (max-width: 1240px) {
  .editor { grid-template-columns: minmax(0, 720px); }
}

@media (max-width: 700px) {
  .road-search .field { flex-basis: 100%; }
  .road-map .south { bottom: 32px; }
  /* The map is drawn at about half its size here. */
  .road-map text { stroke-width: 6px; font-size: 24px; }
}
