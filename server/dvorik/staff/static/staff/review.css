.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(150px, 45%), 1fr));
  gap: 8px;

  li {
    position: relative;
  }

  img {
    width: 100%;
    aspect-ratio: 4 / 3;
    border-radius: 14px;
    background: var(--surface-variant);
    object-fit: cover;
  }

  .chip {
    position: absolute;
    top: 8px;
    left: 8px;
  }
}

.document {
  display: grid;
  gap: 8px;

  :is(iframe, img) {
    width: 100%;
    height: min(560px, 110vw);
    border-radius: 14px;
    background: var(--surface-variant);
    object-fit: contain;
  }
}

/* A PDF is illegible at this width, and Chrome on Android embeds none. Its link opens it. */
@media (width < 600px) {
  .document iframe {
    display: none;
  }
}

.comparison {
  table-layout: fixed;

  thead td:first-child {
    width: 22%;
  }

  tbody :is(th, td) {
    vertical-align: top;
  }

  del {
    background: var(--error-container);
    color: var(--error);
  }

  ins {
    background: var(--success-container);
    color: var(--success);
    font-weight: 600;
    text-decoration: none;
  }
}

@media (width < 600px) {
  .data-table.comparison {
    thead td {
      display: none;
    }

    thead th,
    tbody td {
      flex: 1;
      align-self: start;
    }

    tbody th {
      width: 100%;
    }
  }
}

.map {
  position: relative;
  height: 280px;
  overflow: hidden;
  border-radius: 14px;
  background: var(--map-land);
}

.map-content,
.map-content > svg {
  width: 100%;
  height: 100%;
}

.map-content {
  --road-width: 4px;

  &:is(.zoom-13, .zoom-14) {
    --road-width: 2px;
  }

  &.zoom-16 {
    --road-width: 8px;
  }

  &:is(.zoom-17, .zoom-18) {
    --road-width: 16px;
  }

  text {
    fill: var(--on-surface-variant);
    stroke: var(--map-land);
    stroke-width: 3px;
    font-size: 11px;
    font-weight: 600;
    text-anchor: middle;
    dominant-baseline: central;
    paint-order: stroke;
  }
}

.map-landcover {
  fill: var(--map-park);
}

.map-water {
  fill: var(--map-water);
}

.map-building {
  fill: var(--map-building);
}

.map-waterway {
  fill: none;
  stroke: var(--map-water);
  stroke-width: 3px;
}

.map-transportation {
  fill: none;
  stroke: var(--map-road);
  stroke-width: calc(var(--road-width) / 2);
  stroke-linecap: round;
  stroke-linejoin: round;

  &:is([data-class='minor'], [data-class='tertiary']) {
    stroke-width: var(--road-width);
  }

  &:is(
    [data-class='secondary'],
    [data-class='primary'],
    [data-class='trunk'],
    [data-class='motorway']
  ) {
    stroke: var(--map-major-road);
    stroke-width: calc(var(--road-width) * 1.5);
  }
}

.map-pin {
  fill: var(--primary);
  stroke: var(--surface);
  stroke-width: 2px;
}

.map-pin-center {
  fill: var(--surface);
}

.map-placeholder {
  display: grid;
  place-items: center;
  height: 100%;
  color: var(--on-surface-variant);
}

.map-caption {
  position: absolute;
  top: 12px;
  left: 12px;
}

.map-controls {
  position: absolute;
  top: 12px;
  right: 12px;
  background: var(--surface);
  box-shadow: 0 1px 4px #0f172a33;
}

.map-attribution {
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 0 6px;
  line-height: 1.5;
  border-top-left-radius: 8px;
  background: var(--surface);
  color: var(--on-surface-variant);
  font-size: 0.625rem;
}
