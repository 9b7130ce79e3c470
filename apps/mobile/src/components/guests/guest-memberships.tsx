import { useState, type ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import type { Membership } from '@salon/core/contract/memberships';
import { formatDate } from '@salon/core/time/display';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { RowSection } from '@/components/ui/row-section';
import { useWorkplace } from '@/context/workplace';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';

const BADGES: Record<Membership['status'], BadgeProps> = {
  active: { label: 'Active', tone: 'good' },
  expired: { label: 'Expired' },
  cancelled: { label: 'Cancelled' },
};

function termOf({ startDate, endDate }: Membership): string {
  return endDate
    ? `${formatDate(startDate)} to ${formatDate(endDate)}`
    : `Since ${formatDate(startDate)}`;
}

export function GuestMemberships({ guestId }: { guestId: string }): ReactElement {
  const manages = can(useWorkplace().employee, 'manage');
  const { write } = useWrite();
  const memberships = useRead('listMemberships', { params: { id: guestId } });
  const [ending, setEnding] = useState<Membership | null>(null);

  return (
    <>
      <RowSection
        title="Memberships"
        read={memberships}
        empty="No memberships"
        renderRow={(membership) => (
          <ListRow
            key={membership.id}
            title={membership.name}
            subtitle={termOf(membership)}
            badge={<Badge {...BADGES[membership.status]} />}
            trailing={
              manages &&
              membership.status === 'active' && (
                <IconButton
                  icon="close-circle-outline"
                  label={`Cancel ${membership.name}`}
                  onPress={() => setEnding(membership)}
                />
              )
            }
          />
        )}
      />
      {ending && (
        <ConfirmDialog
          danger
          title={`Cancel ${ending.name}?`}
          message="The membership ends now. No money is refunded."
          confirmLabel="Cancel membership"
          onConfirm={() => write('cancelMembership', { params: { id: ending.id } })}
          onClose={() => setEnding(null)}
        />
      )}
    </>
  );
}
