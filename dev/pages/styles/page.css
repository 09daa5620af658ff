main {
  display: grid;
  gap: 8px;
  max-width: 440px;
  margin: 0 auto;
  padding: 24px 16px;
}

h1 {
  margin-bottom: 8px;
}

h2 {
  margin-top: 16px;
}

.account {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  font-weight: 400;
  text-align: start;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--accent-soft);
  color: var(--accent);
  font-weight: 800;
}

.memberships {
  display: block;
  color: var(--text-muted);
  font-size: 13px;
}

.custom-account {
  display: grid;
  gap: 12px;
}

.mail-text {
  margin-top: 8px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
