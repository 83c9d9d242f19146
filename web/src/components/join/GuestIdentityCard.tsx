import { MdAccountCircle } from 'react-icons/md';

import { Card } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { UserText } from '@/components/ui/UserText';

export function GuestIdentityCard({
  displayName,
  caption,
}: {
  displayName: string;
  caption: string;
}) {
  return (
    <Card className="mb-4 mt-6">
      <ListItem
        leading={<MdAccountCircle aria-hidden size={40} className="text-primaryForeground" />}
        title={<UserText>{displayName}</UserText>}
        description={caption}
        className="py-3"
      />
    </Card>
  );
}
