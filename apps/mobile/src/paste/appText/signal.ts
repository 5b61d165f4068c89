import { dropLeading } from '../lines';

const ATTACHMENT = /!?\[[^[\]]{0,200}\]\(\.\/media\/[^()]{1,300}\)/g;
const DETAILS = /^\[(?:(?:reply to [^\]]{1,90}\d|edited|\d+ attachments?)(?:, )?){1,3}\] ?/;
const REACTIONS = /^\(- .{1,300} -\)$/;

/** Drops what signal-export adds: links to attachments, reactions, and the quote above a reply. */
export function withoutSignalMarkup(lines: readonly string[]): string[] {
  const reply = lines[0] === '' ? dropLeading(lines, line => line.startsWith('>')) : [];
  return (reply.length > 0 ? reply : lines)
    .filter(line => !REACTIONS.test(line))
    .map(line => (line.includes('](./media/') ? line.replace(ATTACHMENT, '').trim() : line));
}

/** Drops what sigtop's short form puts before a message, such as `[edited, 1 attachment]`. */
export function withoutSignalDetails([opening = '', ...rest]: readonly string[]): string[] {
  return [opening.replace(DETAILS, ''), ...rest];
}
