.call {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
}

.call-header {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 60px;
  padding: 0 8px 0 20px;
}

.call-header div {
  flex: 1;
  min-width: 0;
}

/* Text in bars and grids grows to 130% at most, as in the app. */
.call-header h1 {
  font-size: min(1.0625rem, 22px);
  line-height: 1.3;
}

.call-header p {
  color: var(--textSecondary);
  font-size: min(0.75rem, 16px);
  font-variant-numeric: tabular-nums;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0 10px 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--accentContainer);
  color: var(--onAccentContainer);
  font-size: min(0.875rem, 18px);
}

.banner.warning {
  background: var(--warningContainer);
  color: var(--warning);
}

.banner strong {
  display: block;
}

.tiles {
  --avatar-size: 72px;
  display: grid;
  flex: 1;
  grid-auto-rows: minmax(0, 1fr);
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
  min-height: 0;
  padding: 0 10px;
}

.tiles:is([data-count='5'], [data-count='6'], [data-count='7'], [data-count='8']) {
  --avatar-size: min(60px, 7vh);
}

.tiles:is([data-count='1'], [data-count='2']) {
  --avatar-size: 96px;
  grid-template-columns: minmax(0, 1fr);
}

@media (max-height: 640px) {
  /* Keeps the avatar clear of the name. */
  .tile {
    padding-bottom: 24px;
  }
}

/* With an odd number of tiles, the first takes the spare cell. */
.tile:first-child:nth-last-child(odd) {
  grid-column: 1 / -1;
}

@media (orientation: landscape) {
  .tiles[data-count] {
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    grid-template-columns: none;
  }

  .tiles:is([data-count='5'], [data-count='6'], [data-count='7'], [data-count='8']) {
    grid-template-rows: repeat(2, minmax(0, 1fr));
  }

  .tile:first-child:nth-last-child(odd) {
    grid-column: auto;
    grid-row: 1 / -1;
  }
}

.tile {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  border-radius: 16px;
  background: var(--card);
}

.tile video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.tile video[data-mirrored='true'] {
  transform: scaleX(-1);
}

.tile[data-speaking='true']::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 2px solid var(--accent);
  border-radius: inherit;
}

.tile-label {
  --icon-size: 15px;
  position: absolute;
  bottom: 8px;
  left: 8px;
  display: flex;
  align-items: center;
  gap: 4px;
  max-width: calc(100% - 16px);
  padding: 3px 8px;
  border-radius: 8px;
  background: var(--scrim);
  font-size: min(0.8125rem, 17px);
}

.tile-status {
  --icon-size: 20px;
  display: grid;
  justify-items: center;
  gap: 6px;
  color: var(--textSecondary);
  font-size: min(0.8125rem, 16px);
}

.notice {
  position: absolute;
  right: 0;
  bottom: 132px;
  left: 0;
  width: fit-content;
  max-width: calc(100% - 48px);
  margin: auto;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--background);
  font-size: 0.875rem;
}

.controls {
  display: flex;
  justify-content: center;
  gap: 18px;
  padding: 20px 0 8px;
}

.controls .icon-button {
  width: 56px;
  height: 56px;
  background: var(--field);
}

.controls .switched-off {
  background: var(--text);
  color: var(--background);
}

.controls .hang-up {
  background: var(--badge);
  color: var(--onBadge);
}
