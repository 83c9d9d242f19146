import { GroupLoader } from '@/components/groups/GroupLoader';
import { MeetingEditor } from '@/components/meetings/MeetingEditor';
import type { StackScreenProps } from '@/navigation/types';

export function EditMeetingScreen({ route }: StackScreenProps<'EditMeeting'>) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => <MeetingEditor group={group} />}
    </GroupLoader>
  );
}
