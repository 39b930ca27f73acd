import { isActive, isWalk } from '@maplehound/rules/bookingStates';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LabelledText } from '../../components/LabelledText';
import { IconText } from '../../components/IconText';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/access';
import { useIsOnline } from '../../hooks/device';
import { AccessEditorSheet } from './AccessEditorSheet';

function WalkAccessDetails({ booking, access }) {
  const [isEditing, setIsEditing] = useState(false);
  const isOnline = useIsOnline();
  if (!access)
    return isOnline ? (
      <Spinner size="small" />
    ) : (
      <IconText large icon="cloud-off-outline">
        Connect to see the address and instructions.
      </IconText>
    );
  if (!access.visible)
    return (
      <IconText large icon="lock-outline">
        The address and access instructions are hidden now.
      </IconText>
    );
  return (
    <>
      <LabelledText label="Address" text={access.address} />
      <LabelledText label="Access instructions" text={access.accessInstructions} />
      {booking.side === 'owner' && isActive(booking) && (
        <Button
          kind="outlined"
          icon="pencil-outline"
          label="Edit instructions"
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <AccessEditorSheet bookingId={booking.id} access={access} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

/** A walk's address and access instructions, or the sitter's address for a confirmed stay. */
export function AccessCard({ booking }) {
  const access = useAccess(booking);
  if (isWalk(booking)) {
    return (
      <Card title="Getting in">
        <WalkAccessDetails booking={booking} access={access} />
      </Card>
    );
  }
  if (booking.side !== 'owner' || !access?.visible) return null;
  return (
    <Card title="Where">
      <Text selectable>
        {access.address}, {booking.city}
      </Text>
    </Card>
  );
}
