import type { TextContent } from '@/components/ui/textContent';

export function SignInHeading({ title, description }: { title: string; description: TextContent }) {
  return (
    <>
      <h1 className="mt-5 text-headlineLarge tracking-tight">{title}</h1>
      <p className="mb-6 mt-2 text-pretty text-textMuted">{description}</p>
    </>
  );
}
