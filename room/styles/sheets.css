/* The sheet floats above the bottom edge, because the app's safe area lies below the page. */
.sheet {
  width: calc(100% - 20px);
  max-width: 480px;
  max-height: calc(100% - 64px);
  margin: auto auto 8px;
  border: 0;
  border-radius: 20px;
  background: var(--card);
  color: inherit;
}

.sheet::backdrop {
  background: var(--backgroundGrouped);
  opacity: 0.8;
}

@media (prefers-reduced-motion: no-preference) {
  .sheet {
    animation: slide-in 0.18s ease-out;
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    transform: translateY(32px);
  }
}

.sheet-content {
  padding: 8px 16px 16px;
}

.sheet header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-right: -8px;
  padding-left: 4px;
}

.sheet h2 {
  flex: 1;
  padding: 8px 0;
  font-size: 1.125rem;
  line-height: 1.3;
}

.sheet .icon-button {
  color: var(--textSecondary);
}

.sheet .button:not(.danger) {
  background: var(--divider);
}

.sheet-message {
  margin: 0 4px 20px;
  color: var(--textSecondary);
}

.people li {
  --avatar-size: 40px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  min-height: 60px;
  padding: 6px 0 6px 4px;
}

/* With large text this basis moves the actions to a line of their own. */
.person-text {
  flex: 1 1 6rem;
  min-width: 0;
  margin-left: 8px;
  line-height: 1.3;
}

.person-actions {
  display: flex;
  gap: 4px;
  margin-left: auto;
}

.people strong {
  display: block;
}

.people p {
  color: var(--textSecondary);
  font-size: 0.875rem;
}

/* The transparent border extends the touch target to 48 px. */
.people .button.compact {
  flex: none;
  min-height: 48px;
  padding: 0 14px;
  border-block: 6px solid transparent;
  border-radius: 12px / 18px;
  background-clip: padding-box;
  font-size: min(0.875rem, 18px);
}
