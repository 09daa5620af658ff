from contextlib import suppress

from tests.support.files import download_url
from tests.support.processes import wait_for_result
from tests_faults.faults import INVITED_EMAIL, wait_for_condition

# A worker that is killed during a retry delays the next one by two more minutes.
MAIL_TIMEOUT_SECONDS = 240


async def wait_for_state(replica, expected_state):
    with suppress(TimeoutError):
        await wait_for_condition(lambda: replica.get_state() == expected_state)
    return replica.get_state()


async def fetch_alert_counts(scenario):
    rows = await scenario.deployment.execute_sql(
        "SELECT conversation_id::text, count(*) FROM alerts"
        " WHERE kind = 'agent_delay' GROUP BY conversation_id"
    )
    return dict(rows)


async def test_5000_messages_are_acknowledged(scenario):
    assert scenario.count_acknowledged_messages() == 5000


async def test_clients_saw_only_retryable_errors(scenario):
    assert set(scenario.deployment.error_counts) == {
        "connection_failed",
        "database_unavailable",
        "storage_unavailable",
    }


async def test_every_acknowledged_message_exists_once_and_in_order(scenario):
    for sender in scenario.senders:
        # The first message of a conversation was sent while the scenario was set up.
        rows = await scenario.deployment.execute_sql(
            "SELECT id::text FROM messages"
            " WHERE conversation_id = %s AND sender_type = %s AND sequence > 1 ORDER BY sequence",
            [sender.conversation_id, sender.acknowledged_messages[0]["sender_type"]],
        )

        assert [id for (id,) in rows] == [message["id"] for message in sender.acknowledged_messages]


async def test_sequences_have_no_gaps(scenario):
    rows = await scenario.deployment.execute_sql(
        "SELECT conversation_id FROM messages"
        " GROUP BY conversation_id HAVING max(sequence) <> count(*)"
    )

    assert rows == []


async def test_every_acknowledged_attachment_has_its_content(scenario):
    messages = [
        message
        for sender in scenario.senders
        for message in sender.acknowledged_messages
        if message["attachments"]
    ]

    contents = [
        (await download_url(scenario.admin, message["attachments"][0]["url"])).text
        for message in messages
    ]

    assert len(messages) == 180
    assert contents == [message["client_id"] for message in messages]


async def test_agent_clients_converge(scenario):
    rows = await scenario.deployment.execute_sql(
        "SELECT id::text, revision, body FROM messages"
        " UNION ALL SELECT id::text, revision, NULL FROM conversations"
    )
    server_state = {id: (revision, body) for id, revision, body in rows}

    for replica in scenario.agent_replicas:
        assert await wait_for_state(replica, server_state) == server_state


async def test_visitor_clients_converge(scenario):
    rows = await scenario.deployment.execute_sql(
        "SELECT id::text, body FROM messages WHERE conversation_id = %s",
        [scenario.senders[0].conversation_id],
    )

    for replica in scenario.visitor_replicas:
        assert await wait_for_state(replica, dict(rows)) == dict(rows)


async def test_each_timer_raises_one_alert_during_and_after_the_faults(scenario):
    await scenario.start_timer()

    async def has_every_alert():
        return (await fetch_alert_counts(scenario)).keys() >= set(scenario.overdue_conversation_ids)

    await wait_for_result(has_every_alert)

    assert await fetch_alert_counts(scenario) == dict.fromkeys(scenario.overdue_conversation_ids, 1)


async def test_both_workers_survive_the_database_outages(scenario):
    assert [worker.process.returncode for worker in scenario.deployment.workers] == [None, None]


async def test_refused_mail_is_sent_again(scenario):
    smtp_server = scenario.deployment.smtp_server

    def list_recipients():
        return [mail["To"].addresses[0].addr_spec for mail in smtp_server.messages]

    await wait_for_condition(
        lambda: INVITED_EMAIL in list_recipients(), timeout_seconds=MAIL_TIMEOUT_SECONDS
    )

    assert smtp_server.attempt_count > len(smtp_server.messages)
