"""Seeded sequences of mutations, after which a client's copy must equal the server's state."""

import asyncio
import random

import pytest


class Mutator:
    def __init__(self, *, admin, visitor, conversation_id, seed):
        self.admin = admin
        self.visitor = visitor
        self.conversation_id = conversation_id
        self.random = random.Random(seed)

    def list_mutations(self, messages):
        """One of each kind. The server may refuse one, which must then change nothing."""
        admin, conversation_id, choose = self.admin, self.conversation_id, self.random.choice
        message = choose(messages)
        own_message = choose([item for item in messages if item["sender_agent_id"]] or messages)
        path, own_path = f"/messages/{message['id']}", f"/messages/{own_message['id']}"
        text = f"Text {self.random.random()}"
        return [
            lambda: self.visitor.post_message(text, visitor_name=choose(["Maya", "M. Okafor"])),
            lambda: self.visitor.put("/widget/read-state", json={"message_id": message["id"]}),
            lambda: admin.post_message(conversation_id, text),
            lambda: admin.post_message(conversation_id, text, is_note=True),
            lambda: admin.patch(own_path, json={"body": text}),
            lambda: admin.delete(own_path),
            lambda: admin.put(f"{path}/pin"),
            lambda: admin.delete(f"{path}/pin"),
            lambda: admin.put(f"{path}/reactions/{choose('👍🎉')}"),
            lambda: admin.delete(f"{path}/reactions/{choose('👍🎉')}"),
            lambda: admin.update_status(conversation_id, "closed"),
            lambda: admin.update_status(conversation_id, "open"),
            lambda: admin.update_assignee(conversation_id, choose([admin.agent_id, None])),
            lambda: admin.mark_read(conversation_id, message["sequence"]),
        ]

    async def generate_mutations(self, round_count):
        for _ in range(round_count):
            mutations = self.list_mutations(await self.admin.fetch_messages(self.conversation_id))
            self.random.shuffle(mutations)
            for mutation in mutations:
                yield mutation


@pytest.fixture(params=range(3))
def mutator(request, admin, visitor, conversation_id):
    return Mutator(
        admin=admin, visitor=visitor, conversation_id=conversation_id, seed=request.param
    )


def index_by_id(entities):
    return {entity["id"]: entity for entity in entities}


def merge_entity(entities, entity):
    if entity["revision"] > entities.get(entity["id"], {"revision": 0})["revision"]:
        entities[entity["id"]] = entity


async def fetch_snapshot(agent, conversation_id):
    conversation = await agent.fetch_conversation(conversation_id)
    del conversation["unread_count"]
    return {
        "read_message_count": conversation.pop("read_message_count"),
        "conversations": index_by_id([conversation]),
        "messages": index_by_id(await agent.fetch_messages(conversation_id)),
    }


def apply_event(snapshot, event):
    match event["type"]:
        case "message.created" | "message.updated" | "reaction.changed":
            merge_entity(snapshot["messages"], event["message"])
        case "conversation.updated":
            merge_entity(snapshot["conversations"], event["conversation"])
        case "read_state.updated":
            counts = [snapshot["read_message_count"], event["read_message_count"]]
            snapshot["read_message_count"] = max(counts)


async def test_old_snapshot_plus_events_equals_new_snapshot(mutator, admin, conversation_id, clock):
    socket = await admin.subscribe()
    snapshot = await fetch_snapshot(admin, conversation_id)

    async for mutation in mutator.generate_mutations(round_count=3):
        clock.advance(seconds=1)
        assert (await mutation()).status_code < 500
        for event in await socket.receive_pending_events():
            apply_event(snapshot, event)

        assert snapshot == await fetch_snapshot(admin, conversation_id)


async def test_duplicated_and_reordered_events_of_parallel_mutations_converge(
    mutator, admin, conversation_id, clock
):
    socket = await admin.subscribe()
    snapshot = await fetch_snapshot(admin, conversation_id)
    for _ in range(3):
        clock.advance(seconds=1)
        await asyncio.gather(*[mutation() async for mutation in mutator.generate_mutations(1)])
    events = await socket.receive_pending_events() * 2
    mutator.random.shuffle(events)

    for event in events:
        apply_event(snapshot, event)

    assert snapshot == await fetch_snapshot(admin, conversation_id)


async def test_polling_with_after_during_parallel_mutations_converges(
    mutator, admin, conversation_id
):
    messages, revision = {}, 0

    async def poll_changes():
        nonlocal revision
        page = await admin.fetch_json(f"/conversations/{conversation_id}/messages", after=revision)
        messages.update(index_by_id(page["items"]))
        revision = page["revision"]

    for _ in range(3):
        mutations = [mutation async for mutation in mutator.generate_mutations(1)]
        writes = asyncio.gather(*(mutation() for mutation in mutations))
        while not writes.done():
            await poll_changes()
    await poll_changes()

    assert messages == index_by_id(await admin.fetch_messages(conversation_id))


async def test_old_widget_history_plus_events_equals_new_history(mutator, visitor, clock):
    socket = await visitor.subscribe()
    messages = index_by_id(await visitor.fetch_messages())

    async for mutation in mutator.generate_mutations(round_count=3):
        clock.advance(seconds=1)
        await mutation()
        for event in await socket.receive_pending_events():
            if event["type"] == "message.deleted":
                del messages[event["message_id"]]
            else:
                messages[event["message"]["id"]] = event["message"]

        assert list(messages.values()) == await visitor.fetch_messages()
