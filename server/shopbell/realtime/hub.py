"""The sockets of this process, by topic."""

import asyncio
from collections.abc import Iterable

from shopbell.realtime.schemas import CloseCode

MAX_QUEUED_FRAMES = 1000


class Subscriber:
    """The outgoing side of one socket."""

    def __init__(self) -> None:
        self.topics: set[str] = set()
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAMES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def queue_frame(self, frame: str) -> None:
        if self.close_code.done():
            return
        if self.frames.full():
            self.request_close(CloseCode.TRY_AGAIN)
        else:
            self.frames.put_nowait(frame)

    def request_close(self, close_code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(close_code)


class Hub:
    def __init__(self) -> None:
        self.is_listening = False
        self._subscribers_by_topic: dict[str, set[Subscriber]] = {}

    def get_subscribers(self, topic: str) -> set[Subscriber]:
        return self._subscribers_by_topic.get(topic, set())

    def join_topics(self, subscriber: Subscriber, topics: Iterable[str]) -> None:
        if not self.is_listening:
            subscriber.request_close(CloseCode.TRY_AGAIN)
            return
        for topic in topics:
            subscriber.topics.add(topic)
            self._subscribers_by_topic.setdefault(topic, set()).add(subscriber)

    def leave_topics(self, subscriber: Subscriber, topics: Iterable[str]) -> None:
        for topic in list(topics):
            subscriber.topics.remove(topic)
            self._subscribers_by_topic[topic].remove(subscriber)
            if not self._subscribers_by_topic[topic]:
                del self._subscribers_by_topic[topic]

    def start_listening(self) -> None:
        self.is_listening = True

    def stop_listening(self) -> None:
        """Close every socket: a client that silently missed events would never refetch."""
        self.is_listening = False
        for subscribers in self._subscribers_by_topic.values():
            for subscriber in subscribers:
                subscriber.request_close(CloseCode.TRY_AGAIN)
