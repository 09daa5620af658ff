"""Clients that send in order and retry until the server acknowledges, as the outbox does."""

from uuid import uuid4


class Sender:
    upload_path: str

    def __init__(self, deployment, client, conversation_id):
        self.deployment = deployment
        self.client = client
        self.conversation_id = conversation_id
        self.acknowledged_messages = []

    async def post_json(self, path, **options):
        return await self.deployment.request_json(self.client, "POST", path, **options)

    async def send_messages(self, message_count, text):
        """The last message has an attachment whose content is its `client_id`."""
        for index in range(message_count):
            client_id, attachments = str(uuid4()), []
            if index == message_count - 1:
                upload_path = self.upload_path.format(store_id=self.client.store_id)
                file = ("note.txt", client_id.encode())
                attachments.append(await self.post_json(upload_path, files={"file": file}))
            message = await self.send_message(text, client_id=client_id, attachments=attachments)
            self.acknowledged_messages.append(message)


class AgentSender(Sender):
    upload_path = "/media?store_id={store_id}"

    async def send_message(self, text, **fields):
        path = f"/conversations/{self.conversation_id}/messages"
        return await self.post_json(path, json={"body": text, **fields})


class VisitorSender(Sender):
    upload_path = "/widget/media"

    async def send_message(self, text, **fields):
        form = {
            "store_id": self.client.store_id,
            "visitor_ref": self.client.visitor_ref,
            "visitor_name": self.client.name,
            "text": text,
            "sent_at": "2027-01-11T12:00:00Z",
        }
        return await self.post_json("/widget/messages", json=form | fields)
