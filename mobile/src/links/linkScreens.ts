/** The screen that opens each kind of link. */
export const LINK_SCREENS = { invite: 'JoinGroup', transfer: 'AcceptTransfer' } as const;
