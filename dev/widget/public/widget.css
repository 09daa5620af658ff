body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 64px;
  height: 100dvh;
  padding: 16px;
}

aside {
  display: grid;
  gap: 12px;
  max-width: 340px;
  color: var(--text-muted);
}

h1 {
  color: var(--text);
  font-size: 36px;
  line-height: 1.15;
}

h2 {
  font-size: 18px;
  font-weight: 800;
}

main.card {
  display: flex;
  flex: 0 1 440px;
  flex-direction: column;
  min-width: 0;
  max-height: 100%;
  padding: 0;
  overflow: hidden;
  border-radius: 20px;
}

#visitor-form {
  display: grid;
  gap: 16px;
  padding: 24px;
}

#chat {
  display: flex;
  flex-direction: column;
  height: 720px;
  min-height: 0;
}

header {
  display: flex;
  align-items: center;
  padding: 12px 8px 12px 16px;
  border-bottom: 1px solid var(--border);
}

header div {
  flex: 1;
}

.link {
  padding: 0 8px;
  border: 0;
  color: var(--accent);
  font-size: 12px;
}

.danger,
#error {
  color: var(--danger);
}

/* A reversed column starts at its end, and stays there when a message arrives. */
#history {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 16px;
  overflow-y: auto;
}

#load-earlier {
  width: 100%;
}

#messages {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 0;
}

#messages:empty::before {
  color: var(--text-muted);
  text-align: center;
  content: 'Ask us anything. We usually reply in a few minutes.';
}

.message {
  display: grid;
  align-self: flex-start;
  justify-items: start;
  gap: 4px;
  max-width: 80%;
}

.message.own {
  align-self: flex-end;
  justify-items: end;
}

.bubble {
  padding: 8px 12px;
  border-radius: 14px 14px 14px 4px;
  background: var(--surface-raised);
  color: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.own .bubble {
  border-radius: 14px 14px 4px;
  background: var(--accent);
  color: var(--on-accent);
}

.message img,
.message video {
  display: block;
  max-width: 100%;
  max-height: 240px;
  border-radius: 14px;
}

.reactions {
  padding: 2px 8px;
  border-radius: 12px;
  background: var(--accent-soft);
  font-size: 13px;
}

#composer {
  display: grid;
  grid-template-columns: auto 1fr auto;
  gap: 8px;
  padding: 12px;
  border-top: 1px solid var(--border);
}

#selected-files {
  grid-column: 1 / -1;
  font-size: 13px;
}

#error {
  padding: 0 16px 12px;
  font-size: 13px;
}

@media (width < 860px) {
  aside {
    display: none;
  }
}
