import { crc32 } from 'node:zlib';

import { LIMITS } from '@wingline/contracts';
import { describe, expect, it } from 'vitest';

import { blankImage, openUpload, post, reply, times } from '../support/client';
import { databaseUrl } from '../support/database';
import { useDeployment } from '../support/deployment';
import { readMetrics } from '../support/server-process';

const MEGABYTE = 1024 * 1024;
const NEARLY_FULL = LIMITS.requestBytes - 1024;

const fill = text => text.repeat(NEARLY_FULL / text.length);
const withImage = bytes => JSON.stringify(reply({ imageBase64: bytes.toString('base64') }));

async function pngClaiming(side) {
  const png = await blankImage().png().toBuffer();
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe.skipIf(!databaseUrl)('hostile bodies', () => {
  const deploy = useDeployment();

  it('are refused within a 128 MB heap, at no charge', async () => {
    const { start, model, counts } = await deploy();
    const server = await start({ NODE_OPTIONS: '--max-old-space-size=128', METRICS_PORT: '0' });
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const bodies = [
      ['oversized', 413, ' '.repeat(LIMITS.requestBytes + 1)],
      ['nested lists', 400, '['.repeat(NEARLY_FULL / 2) + ']'.repeat(NEARLY_FULL / 2)],
      ['nested objects', 400, fill('{"a":')],
      ['millions of objects', 400, `{"messages":[${fill('{},')}{}]}`],
      ['not JSON', 400, fill('x')],
      ['one huge text', 400, JSON.stringify(reply({ context: fill('a') }))],
      ['bad base64', 400, JSON.stringify(reply({ imageBase64: '%'.repeat(4 * MEGABYTE) }))],
      ['not an image', 415, withImage(Buffer.alloc(LIMITS.imageBytes, 7))],
      ['an SVG', 415, withImage(Buffer.from(svg))],
      ['too many bytes of image', 413, withImage(Buffer.alloc(LIMITS.imageBytes + 1))],
      ['huge dimensions', 413, withImage(await pngClaiming(50_000))],
    ];

    for (const [name, status, text] of bodies) {
      const body = Buffer.from(text);
      const answers = await times(4, () => {
        const { upload, answer } = openUpload(server);
        upload.end(body);
        return answer;
      });
      const metrics = await readMetrics(server.metricsUrl);

      expect(answers, name).toMatchObject(Array(4).fill({ status }));
      expect(metrics.wingline_bytes_in_flight, name).toBe(0);
      expect(metrics.process_resident_memory_bytes, name).toBeLessThan(512 * MEGABYTE);
    }

    expect(model.prompts).toEqual([]);
    expect(await counts()).toEqual({});
    expect((await post(server)).status).toBe(200);
  });
});
