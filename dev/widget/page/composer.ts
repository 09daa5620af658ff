import type { WidgetApi } from '../../clients/WidgetApi';
import { getElement, runAction, showError } from './dom';
import type { MessageHistory } from './MessageHistory';

export function bindComposer(
  api: WidgetApi,
  history: MessageHistory,
  reportTyping: () => void
): void {
  const form = getElement('composer', HTMLFormElement);
  const textInput = getElement('text', HTMLInputElement);
  const fileInput = getElement('files', HTMLInputElement);
  const fileList = getElement('selected-files', HTMLElement);
  const sendButton = getElement('send', HTMLButtonElement);
  // Kept until the content changes, so that sending again after a lost response is not a duplicate.
  let clientId = crypto.randomUUID();

  function listFiles(): File[] {
    return [...(fileInput.files ?? [])];
  }

  function handleContentChange(): void {
    clientId = crypto.randomUUID();
    fileList.textContent = listFiles()
      .map(file => file.name)
      .join(', ');
    fileList.hidden = listFiles().length === 0;
  }

  async function sendMessage(): Promise<void> {
    const text = textInput.value.trim();
    if (text === '' && listFiles().length === 0) {
      return;
    }
    showError(null);
    sendButton.disabled = textInput.readOnly = true;
    try {
      const message = await api.sendMessage(text || null, {
        attachments: await Promise.all(listFiles().map(file => api.uploadFile(file))),
        client_id: clientId,
        page_url: location.href,
      });
      history.addMessage(message);
      form.reset();
      handleContentChange();
    } finally {
      sendButton.disabled = textInput.readOnly = false;
    }
  }

  getElement('attach', HTMLButtonElement).onclick = () => fileInput.click();
  textInput.oninput = reportTyping;
  form.oninput = handleContentChange;
  form.onsubmit = event => {
    event.preventDefault();
    runAction(sendMessage);
  };
  textInput.focus();
}
