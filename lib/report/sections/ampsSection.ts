import { chunk } from 'es-toolkit';
import { listAmpsWithChannels } from '@/lib/amps/channels';
import type { AmpWithChannels, Channel } from '@/lib/amps/channels';
import { DIAL, traceGainDial } from '@/lib/amps/gainDial';
import { describeChannelTotals, getChannelReadings } from '@/lib/amps/wording';
import type { Blocks } from '../blocks';
import { html } from '../html';
import type { Content, Html } from '../html';
import { renderDetails, renderSubsection, renderParagraphs } from '../parts/text';
import type { SectionRenderer } from '../section';

const STRIPS_PER_ROW = 4;

/** Longer text could make a narrow strip taller than the page, so it gets the full width. */
const MAX_NARROW_TEXT_LENGTH = 200;

const AMPS_CSS = `
.amps-row { display: grid; gap: 8px; padding: 4px 0; }
.amps-strip { overflow: hidden; border: 1px solid #111; border-radius: 6px; }
.amps-output { padding: 5px 8px; border-bottom: 1px solid #111; background: #eee; }
.amps-output > b { display: block; min-height: 16px; }
.amps-gain { display: flex; align-items: center; gap: 10px; padding: 6px 8px; }
.amps-gain b { font-size: 16px; line-height: 20px; }
.amps-setting { display: grid; grid-template-columns: 48px minmax(0, 1fr); margin: 0 8px; padding: 3px 0; border-top: 1px solid #bbb; }
`;

function renderDial(gainDb: number | null): Html {
  const { track, arc, pointer } = traceGainDial(gainDb);
  return html`<svg
    width="${DIAL.width}"
    height="${DIAL.height}"
    fill="none"
    stroke="#111"
    stroke-linecap="round"
  >
    <circle cx="${DIAL.centre}" cy="${DIAL.centre}" r="${DIAL.knobRadius}" stroke-width="1.5" />
    <path d="${track}" stroke="#ccc" stroke-width="3" />
    <path d="${arc}${pointer}" stroke-width="3" />
  </svg>`;
}

function renderSetting(label: string, value: string | null, detail?: Content): Html {
  return html`<div class="amps-setting">
    <span class="muted">${label}</span>
    <div><b>${value ?? '–'}</b>${renderDetails(detail)}</div>
  </div>`;
}

function renderStrip(channel: Channel): Html {
  const { mode, load, taps, gain } = getChannelReadings(channel);
  return html`<div class="amps-strip">
    <div class="amps-output">
      Output <span class="mono">${channel.output}</span><b>${channel.destination}</b>
    </div>
    <div class="amps-gain">
      ${renderDial(channel.gainDb)}
      <div><small>Gain</small><b>${gain ?? '–'}</b></div>
    </div>
    ${[renderSetting('Mode', mode), renderSetting('Load', load, taps), renderSetting('Limiter', channel.limiter)]}
  </div>`;
}

function hasLongText({ output, destination, limiter }: Channel): boolean {
  return [output, destination, limiter].join('').length > MAX_NARROW_TEXT_LENGTH;
}

function renderAmp({ amp, channels }: AmpWithChannels): Blocks {
  const columnCount = channels.some(hasLongText) ? 1 : STRIPS_PER_ROW;
  const style = `grid-template-columns: repeat(${columnCount}, minmax(0, 1fr))`;
  return renderSubsection({ title: amp.name, detail: describeChannelTotals(channels) }, [
    channels.length === 0 && renderParagraphs('No channels are listed.'),
    chunk(channels.map(renderStrip), columnCount).map(
      (strips) => html`<div class="amps-row keep-together" style="${style}">${strips}</div>`,
    ),
  ]);
}

export const ampsSection: SectionRenderer = {
  css: AMPS_CSS,
  render: ({ data }) => listAmpsWithChannels(data).map(renderAmp),
};
