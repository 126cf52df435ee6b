import {
  createArcPath,
  GAUGE_STROKE_WIDTH,
  GAUGE_VIEW_BOX,
  getScoreSegments,
} from '@/components/gaugeGeometry'
import { VEHICLE_ILLUSTRATIONS } from '@/components/vehicleIllustrations'
import { html, Markup } from '@/exporters/buildSheet/html'
import { LAYOUT } from '@/exporters/buildSheet/layout'
import type { BuildSheet, SheetFigure, SheetScore } from '@/exporters/buildSheet/types'
import type { Translate } from '@/lang/i18n'
import { HERO_GRADIENT, lightColors } from '@/theme/colors'

const LONG_NAME_LENGTH = 24

// An SVG prints even when the print view drops CSS backgrounds, which would hide the white text.
const HERO_BACKGROUND = html`<svg width="${LAYOUT.contentWidth}" height="${LAYOUT.heroHeight}">
  <radialGradient id="hero" cx="0.68" cy="0.45" r="0.7">
    <stop offset="0" stop-color="${HERO_GRADIENT.center}" />
    <stop offset="1" stop-color="${HERO_GRADIENT.edge}" />
  </radialGradient>
  <rect width="100%" height="100%" rx="16" fill="url(#hero)" />
</svg>`

const renderFigure = ({ label, value, unit, stockText, delta }: SheetFigure) =>
  html`<div>
    <div class="label">${label}</div>
    <div class="figure">${value}<span class="secondary">${unit}</span></div>
    <span class="secondary">${stockText}</span>
    ${delta && html`<b class="${delta.value < 0 ? 'loss' : 'gain'}">${delta.text}</b>`}
  </div>`

const renderScore = ({ label, score, attributes }: SheetScore) =>
  html`<div class="score">
    <svg viewBox="${GAUGE_VIEW_BOX}" fill="none" stroke-width="${GAUGE_STROKE_WIDTH}">
      ${getScoreSegments(score).map(
        (segment) =>
          html`<path d="${createArcPath(segment)}" stroke="${lightColors[segment.color]}" />`,
      )}
      <text x="50" y="64" text-anchor="middle">${score}</text>
    </svg>
    <div>
      <h3>${label}</h3>
      ${attributes.map(
        (attribute) =>
          html`<div class="spread">
            <span class="secondary clipped">${attribute.label}</span><b>${attribute.value}</b>
          </div>`,
      )}
    </div>
  </div>`

const renderPicture = ({ vehicle }: BuildSheet, photoDataUri: string | null) =>
  photoDataUri
    ? html`<img class="photo" alt="" src="${photoDataUri}" />`
    : html`<svg class="illustration" viewBox="0 0 600 196" color="${vehicle.paintColor}">
        ${new Markup(VEHICLE_ILLUSTRATIONS[vehicle.bodyStyle])}
      </svg>`

const renderFacts = ({ facts }: BuildSheet) =>
  facts.length > 0 &&
  html`<div class="facts">
    ${facts.map(
      ({ label, value }) =>
        html`<div>
          <div class="label">${label}</div>
          <p>${value}</p>
        </div>`,
    )}
  </div>`

export const renderCover = (
  sheet: BuildSheet,
  photoDataUri: string | null,
  translate: Translate,
): Markup =>
  html`<div class="masthead spread">
      <h2>${translate('transfer.sheet.title')}</h2>
      <span class="secondary"><b>Rennbuch</b> · ${sheet.dateText}</span>
    </div>
    <div class="hero">
      ${HERO_BACKGROUND} ${renderPicture(sheet, photoDataUri)}
      <div class="identity">
        <div class="label clipped">${sheet.overline}</div>
        <h1 class="${sheet.name.length > LONG_NAME_LENGTH && 'long'}">${sheet.name}</h1>
      </div>
      <div class="figures">${sheet.figures.map(renderFigure)}</div>
    </div>
    ${renderFacts(sheet)}
    <div class="scores">
      <div class="title spread">
        <h2>${translate('transfer.sheet.scores')}</h2>
        <span class="secondary">${translate('transfer.sheet.scoreScale')}</span>
      </div>
      <div class="grid">${sheet.scores.map(renderScore)}</div>
      <p class="note secondary">${translate('transfer.sheet.disclaimer')}</p>
    </div>`
