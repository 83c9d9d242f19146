import type { ReactElement } from 'react';

/**
 * Text that a component renders as the only child of an element. A browser's translator replaces
 * text nodes, so React fails to update or remove a text node that has siblings.
 */
export type TextContent = string | ReactElement;
