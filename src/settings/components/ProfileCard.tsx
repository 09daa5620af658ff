import { Card } from '../../components/Card';
import { useActiveStore } from '../../stores/activeStore';
import { AgentSummary } from './AgentSummary';

export function ProfileCard() {
  const { agent, membership } = useActiveStore();
  return (
    <Card>
      <AgentSummary member={{ ...agent, agent_id: agent.id, role: membership.role }} />
    </Card>
  );
}
