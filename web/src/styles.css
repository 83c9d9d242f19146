@tailwind base;
@tailwind components;
@tailwind utilities;

/* On Linux, the `sans-serif` font can have monochrome forms of these emoji. */
@font-face {
  font-family: ColorEmoji;
  src: local('Noto Color Emoji');
  unicode-range: U+1F300-1F64F;
}

@layer base {
  :root {
    --pop-scale: 0.95;
    --rise-distance: 8px;
    --sheet-distance: 100%;
  }

  body {
    @apply break-words bg-backgroundBase text-bodyLarge text-textPrimary antialiased;
  }

  bdi {
    overflow-wrap: anywhere;
  }

  :lang(ko) {
    word-break: keep-all;
  }

  :is(h1, h2, h3, p, legend, .text-center):lang(ja) {
    line-break: strict;
    word-break: auto-phrase;
  }

  /* Messages fill their lines, as they do in the message field. */
  .message-content bdi:lang(ja) {
    word-break: normal;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primaryForeground;
  }

  svg {
    @apply shrink-0;
  }

  @media (prefers-reduced-motion: reduce) {
    :root {
      --pop-scale: 1;
      --rise-distance: 0;
      --sheet-distance: 0;
    }

    [class*='animate-'] {
      animation-duration: 100ms !important;
      animation-iteration-count: 1 !important;
    }

    [class*='transition'],
    dialog,
    ::backdrop {
      transition-duration: 100ms !important;
    }
  }
}

@layer components {
  .pressable {
    @apply cursor-pointer transition-opacity duration-100 ease-out active:opacity-70;
    @apply disabled:pointer-events-none aria-disabled:cursor-default;
  }

  /* Extends the pointer target of a small control to 44 px without changing the layout. */
  .touch-target {
    @apply relative after:absolute after:left-1/2 after:top-1/2 after:size-full after:min-h-11 after:min-w-11;
    @apply after:-translate-x-1/2 after:-translate-y-1/2;
  }

  .text-link {
    @apply pressable rounded-sm text-primaryForeground underline underline-offset-2;
  }

  /* A hidden copy of `data-value` gives the text area its height, up to five lines. */
  .growing-field {
    @apply grid grid-cols-1;
  }

  .growing-field::after {
    @apply invisible overflow-hidden whitespace-pre-wrap;
    content: attr(data-value) ' ';
  }

  .growing-field::after,
  .growing-field > textarea {
    @apply col-start-1 row-start-1 max-h-32 py-[9px] ps-4;
  }

  .message-row {
    transition: background-color 1200ms ease-out;
  }

  .message-row[aria-current] {
    @apply bg-primaryContainer transition-none;
  }

  /* Reserves the width of the status and toolbar, so that a new read count rewraps no text. */
  .message-content {
    --reserved-width: 96px;
    max-width: min(66vw, 460px, 100% - var(--reserved-width));
  }

  /* Fills the space beside a message. Where that is narrow, only the menu button remains. */
  .message-toolbar {
    @apply pointer-events-none flex min-w-[34px] flex-1 self-center opacity-0;
    container: message-toolbar / inline-size;
    flex-direction: inherit;
  }

  @container message-toolbar (width < 100px) {
    .message-toolbar button:not(:last-child) {
      @apply hidden;
    }
  }

  .message-row:focus-visible .message-toolbar,
  .message-toolbar:has(:focus-visible) {
    @apply opacity-100;
  }

  @media (hover: hover) {
    .message-toolbar {
      @apply pointer-events-auto;
    }

    .message-row:hover .message-toolbar {
      @apply opacity-100;
    }
  }

  .message-gestures {
    touch-action: pan-y pinch-zoom;
  }

  @media (pointer: coarse) {
    .message-content {
      --reserved-width: 56px;
    }

    .message-gestures {
      @apply select-none;
      -webkit-touch-callout: none;
    }

    .message-toolbar {
      @apply absolute;
    }
  }

  .dialog-transition,
  .dialog-transition::backdrop {
    opacity: 0;
    transition: 180ms ease-out;
    transition-property: opacity, transform, display, overlay;
    transition-behavior: allow-discrete;
  }

  .dialog-transition {
    transform: translateY(var(--dialog-distance, var(--rise-distance)));
  }

  .dialog-transition[open],
  .dialog-transition[open]::backdrop {
    opacity: 1;
    transform: none;
    transition-duration: 240ms;
  }

  @starting-style {
    .dialog-transition[open] {
      opacity: 0;
      transform: translateY(var(--dialog-distance, var(--rise-distance)));
    }

    .dialog-transition[open]::backdrop {
      opacity: 0;
    }
  }
}
