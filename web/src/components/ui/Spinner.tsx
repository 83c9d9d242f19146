export function Spinner() {
  return (
    <span
      aria-hidden
      className="block size-5 shrink-0 animate-spin rounded-full border-2 border-[currentColor] border-t-transparent"
    />
  );
}
