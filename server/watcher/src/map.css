/* The map runs under the sheet's rounded corners. */
.map {
  position: relative;
  flex: 1;
  margin-bottom: calc(-1 * var(--radius-sheet));
  overflow: hidden;
}
.map .street-map,
.overlay {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.overlay {
  pointer-events: none;
}
.street-map:not(.is-loaded) {
  visibility: hidden;
}
.map .mapboxgl-ctrl-bottom-left,
.map .mapboxgl-ctrl-bottom-right {
  bottom: var(--radius-sheet);
}
.recenter {
  position: absolute;
  right: var(--spacing-stack);
  bottom: 72px;
}

.route,
.route-casing {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.route {
  stroke: var(--color-primary);
  stroke-width: 5;
}
.route-casing {
  stroke: var(--color-surface);
  stroke-width: 9;
}
.halo {
  fill: var(--color-surface);
}
.pickup {
  fill: none;
  stroke: var(--color-primary);
  stroke-width: 4;
}
.car,
.dropoff {
  fill: var(--color-foreground);
  stroke: var(--color-surface);
  stroke-width: 2.5;
}
.windshield {
  fill: var(--color-accent);
}
.rear-window {
  fill: var(--color-surface);
  opacity: 0.55;
}
.passenger {
  fill: var(--color-primary);
  stroke: var(--color-surface);
  stroke-width: 3;
}
.passenger-range {
  fill: var(--color-primary);
  opacity: 0.18;
}

.illustration {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: linear-gradient(var(--color-glow), var(--color-mapLand));
}
.illustration svg {
  width: 120px;
  height: 120px;
  padding: 34px;
  border-radius: 50%;
  background: var(--color-surface);
  box-shadow: 0 0 0 18px var(--color-primaryMuted);
  fill: none;
  stroke: var(--color-primary);
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
  overflow: visible;
}
.illustration g {
  display: none;
}
.illustration[data-icon='flag'] .flag-icon,
.illustration[data-icon='link'] .link-icon,
.illustration[data-icon='route'] .route-icon {
  display: inline;
}

@media (min-width: 720px) {
  .map {
    margin-bottom: 0;
  }
}
