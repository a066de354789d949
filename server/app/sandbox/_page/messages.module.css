.list {
  display: grid;
  align-content: start;
  gap: 8px;
  max-height: var(--list-height, none);
  overflow-y: auto;
}

.message {
  display: grid;
  gap: 4px;
  padding: 10px 12px;
  border-radius: 18px 18px 18px 4px;
  background: var(--raised);
  font-size: 0.8125rem;
  white-space: pre-line;
}

.code {
  color: var(--accent-ink);
  font-size: 1.75rem;
  font-weight: 600;
  letter-spacing: 0.12em;
}

.empty {
  display: grid;
  gap: 4px;
  max-width: 280px;
  margin: auto;
  padding: 16px 0;
  text-align: center;
}
