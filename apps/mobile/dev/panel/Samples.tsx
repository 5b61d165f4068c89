import chat from '../samples/chat.png';
import { SAMPLE_CHATS, SAMPLE_DRAFTS } from '../samples/chats.mjs';
import landscape from '../samples/landscape.png';
import profile from '../samples/profile.png';
import { chooseFiles, readBrowserChat } from '../standIns/browserFiles';
import type { SimulatedPhone } from '../standIns/simulatedPhone';

const SAMPLE_TEXT = `[09/03, 18:02] Noor: ok the sourdough photo sold me
[09/03, 18:04] Jules: his name is Gerald
[09/03, 18:05] Noor: does Gerald have weekend plans?`;

/** Plays another app that shares something to Wingline. */
export function Samples({ phone: { inbox } }: { phone: SimulatedPhone }) {
  const shareImages = (...imageUris: string[]) => inbox.receive({ text: null, imageUris });

  async function shareChatFile() {
    const [file] = await chooseFiles('.txt,.zip');
    if (file) inbox.receive(await readBrowserChat(file));
  }

  async function shareChosenImages() {
    const files = await chooseFiles('image/*', true);
    if (files.length > 0) shareImages(...files.map(file => URL.createObjectURL(file)));
  }

  return (
    <>
      <h2>Samples</h2>
      <div className="samples">
        <button onClick={() => shareImages(chat)}>Share a chat screenshot</button>
        <button onClick={() => shareImages(landscape)}>Share a landscape</button>
        <button onClick={() => inbox.receive({ text: SAMPLE_TEXT, imageUris: [] })}>
          Share copied text
        </button>
        <button onClick={shareChosenImages}>Share images…</button>
        <button onClick={shareChatFile}>Share a chat file…</button>
        <a href={profile} download="profile.png">
          Download a profile
        </a>
      </div>
      <h2>Copy a chat, then tap Paste</h2>
      <div className="samples">
        {Object.entries(SAMPLE_CHATS).map(([title, text]) => (
          <button key={title} onClick={() => navigator.clipboard.writeText(text)}>
            {title}
          </button>
        ))}
      </div>
      <h2>Copy a message to check</h2>
      <div className="samples">
        {SAMPLE_DRAFTS.map(text => (
          <button key={text} onClick={() => navigator.clipboard.writeText(text)}>
            {text}
          </button>
        ))}
      </div>
    </>
  );
}
