/** The emoji offered above a message's menu. */
export const QUICK_REACTIONS = ['👍', '❤️', '😂', '😮', '🙏', '🎉'];
