import { addMember, createGroup, type Member } from '@engawa/test-support/clients';
import { generateIllustration, sendFiles } from '@engawa/test-support/media';
import { executeSql, type ServerInfo } from '@engawa/test-support/server';

async function generatePictures() {
  const [board, tea, mountain, cat, video] = await Promise.all([
    generateIllustration('go-board'),
    generateIllustration('tea'),
    generateIllustration('mountain'),
    generateIllustration('cat'),
    generateIllustration('blossoms', 'mp4'),
  ]);
  return { board, tea, mountain, cat, video };
}

let pictures: ReturnType<typeof generatePictures> | undefined;

export function getPictures() {
  return (pictures ??= generatePictures());
}

/** Returns the creator of a group whose last message has two photos and a video. */
export async function createGroupWithMedia(server: ServerInfo) {
  const { board, tea, mountain, cat, video } = await getPictures();
  const ken = await createGroup(server);
  await sendFiles(ken, [mountain, cat, tea, board, mountain, video], 'From the spring retreat');
  await sendFiles(await addMember(ken), [board, tea, video]);
  return ken;
}

/** Sends a converting video, an unavailable photo and a photo whose files are missing. */
export async function sendUnviewableMedia(server: ServerInfo, inviter: Member): Promise<void> {
  const { board, tea, video } = await getPictures();
  const message = await sendFiles(await addMember(inviter, 'Daniel'), [video, tea, board]);
  await executeSql(
    server,
    `UPDATE attachments SET status = 'converting', conversion_started_at = now()
       WHERE message_id = '${message.id}' AND position = 0;
     UPDATE attachments SET status = 'unavailable'
       WHERE message_id = '${message.id}' AND position = 1;
     UPDATE attachments
       SET storage_path = storage_path || '.jpg', thumbnail_path = thumbnail_path || '.jpg'
       WHERE message_id = '${message.id}' AND position = 2`,
  );
}
