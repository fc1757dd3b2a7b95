export function JoiningView({ onCancel }: { onCancel(): void }) {
  return (
    <main class="message-view">
      <div class="message" role="status">
        <span class="message-icon">
          <span class="spinner" />
        </span>
        <h1>Joining the meeting…</h1>
      </div>
      <div class="buttons">
        <button class="button" onClick={onCancel}>
          Cancel
        </button>
      </div>
    </main>
  );
}
