import type { InviteServices } from '@/services/invite/types';

export function createFakeInviteServices() {
  return {
    printing: {
      printDocument: jest.fn(async (_html: string) => {}),
      sharePdf: jest.fn(async (_html: string, _fileName: string) => {}),
    },
  } satisfies InviteServices;
}
