.phone {
  display: flex;
  flex-direction: column;
  max-width: 420px;
  height: 100%;
  min-height: 520px;
  margin: auto;
  overflow: hidden;
  border: 8px solid var(--bezel);
  border-radius: 34px;
  background: var(--card);
}

.bar {
  min-height: 64px;
  padding: 8px 8px 8px 16px;
  border-radius: 0 0 18px 18px;
  background: var(--wash);
}

.screen {
  flex: 1;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 12px;
  overflow-y: auto;
}

.screen > * {
  flex: none;
}

.foot {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
  padding: 4px;
  border-top: 1px solid var(--border);
}

.note {
  padding: 10px 12px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--warning) 12%, transparent);
  color: var(--warning);
  font-size: 0.8125rem;
}

.prompt,
.form {
  display: grid;
  gap: 10px;
}

.dialog {
  display: grid;
  gap: 8px;
  padding: 14px;
  border: 1px solid var(--border);
  border-top: 3px solid var(--good);
  border-radius: 18px;
  background: var(--raised);
}

.dialog :global(.pill):not(:global(.main)) {
  background: var(--card);
}

.pin {
  border-bottom: 1px solid var(--underline);
  font-size: 1.375rem;
  letter-spacing: 0.3em;
}

.choices {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.choices > button {
  padding: 0 10px;
  line-height: 1.2;
}

.choices > button:last-child:nth-child(odd) {
  grid-column: span 2;
}

.form {
  padding: 4px;
}

.form input {
  width: 100%;
  height: 44px;
  padding: 0;
  border: 0;
  border-bottom: 1px solid var(--underline);
  border-radius: 0;
  background: none;
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}

.missed {
  padding: 6px 6px 6px 12px;
  border: 1px dashed var(--underline);
  border-radius: 18px;
}
