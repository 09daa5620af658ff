import { useTranslation } from 'react-i18next';

import type { Role } from '../../api/memberApi';
import { FieldGroup } from '../../components/FieldGroup';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

const ROLES: Role[] = ['agent', 'admin'];

interface RolePickerProps {
  selectedRole: Role;
  onSelect: (role: Role) => void;
}

export function RolePicker({ selectedRole, onSelect }: RolePickerProps) {
  const { t } = useTranslation();
  return (
    <FieldGroup label={t('settings.team.role')}>
      <ListGroup>
        {ROLES.map(role => (
          <ListRow
            description={t(`settings.team.roleHints.${role}`)}
            isSelected={role === selectedRole}
            key={role}
            onPress={() => onSelect(role)}
            title={t(`stores.roles.${role}`)}
          />
        ))}
      </ListGroup>
    </FieldGroup>
  );
}
