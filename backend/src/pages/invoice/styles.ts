import { palette, statusColours } from "@chat-orders/common/look/palette"
import { css } from "../styles"
import { STROKES } from "./icon"
import { payingStyles } from "./paying-styles"
import { printStyles } from "./print-styles"

const statusStyles = Object.entries(statusColours)
  .map(
    ([status, { ground, text }]) =>
      `.${status}{background:${ground};color:${text}}`,
  )
  .join("")

/** Browsers draw an image's ::after only once it has failed to load. */
const PLACEHOLDER =
  "data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'>" +
  `<path d='${STROKES.parcel}' fill='none' stroke='${encodeURIComponent(palette.caramel)}' stroke-width='1.4'/></svg>`

const screenStyles = css`
  .band > div {
    padding-top: 12px;
    padding-bottom: 12px;
  }
  .icon {
    flex: none;
    width: 20px;
    height: 20px;
    fill: none;
    stroke: currentColor;
    stroke-width: 1.8;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .unseen {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }
  .centred {
    text-align: center;
  }
  .spread {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    gap: 0 12px;
  }
  .card,
  form,
  #details,
  #problem {
    scroll-margin: 16px;
  }
  .chip {
    position: relative;
    display: inline-flex;
    flex: none;
    align-items: center;
    justify-content: center;
    min-width: 64px;
    min-height: 44px;
    padding: 0 12px;
    border: 0;
    border-radius: 8px;
    background: ${palette.cream};
    box-shadow: inset 0 0 0 1px ${palette.peach};
    color: ${palette.cocoa};
    font-size: 0.875rem;
    font-weight: 600;
    white-space: nowrap;
    text-decoration: none;
    cursor: pointer;
  }
  .chip:active {
    background: ${palette.peach};
  }
  .pill {
    padding: 3px 10px;
    border-radius: 99px;
    font-size: 0.75rem;
    font-weight: 600;
  }
  .heading {
    align-items: center;
    gap: 4px 12px;
    padding-bottom: 12px;
    border-bottom: 1px solid ${palette.inset};
  }
  time {
    display: block;
  }
  #changed {
    position: sticky;
    top: 8px;
    z-index: 2;
  }
  .facts > div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 0 16px;
    padding: 10px 0;
    border-top: 1px solid ${palette.inset};
  }
  .facts > :last-child {
    padding-bottom: 0;
  }
  .facts dt {
    flex: none;
    max-width: 65%;
    font-size: 0.875rem;
    color: ${palette["muted-strong"]};
  }
  .facts dd {
    text-align: right;
  }
  .facts > .copyable {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
  }
  .copyable dt {
    max-width: none;
  }
  .copyable dt + dd {
    grid-row: 2;
    font-size: 1.125rem;
    font-weight: 600;
    text-align: left;
  }
  .copyable dd + dd {
    grid-area: 1 / 2 / 3;
  }
  .copyable dt + dd,
  .due p {
    -webkit-user-select: all;
    user-select: all;
  }
  .verdict {
    display: grid;
    justify-items: center;
    gap: 4px;
    padding: 8px 0;
    text-align: center;
    text-wrap: balance;
  }
  .verdict h2 {
    font-size: 1.25rem;
  }
  .verdict p {
    color: ${palette["muted-strong"]};
  }
  .disc {
    display: grid;
    place-items: center;
    width: 64px;
    height: 64px;
    margin-bottom: 8px;
    border-radius: 50%;
  }
  .disc .icon {
    width: 32px;
    height: 32px;
  }
  .items li {
    display: flex;
    gap: 12px;
    padding: 12px 0;
    border-bottom: 1px solid ${palette.inset};
    break-inside: avoid;
  }
  .items li:first-child {
    padding-top: 0;
  }
  .thumb {
    position: relative;
    flex: none;
    width: 64px;
    height: 64px;
    overflow: hidden;
    border-radius: 8px;
    object-fit: cover;
    background: ${palette.cream};
  }
  span.thumb,
  img.thumb::after {
    background: ${palette.cream} url("${PLACEHOLDER}") center / 28px no-repeat;
  }
  img.thumb::after {
    content: "";
    position: absolute;
    top: 0;
    left: 0;
    width: 100%;
    height: 100%;
  }
  .logo {
    width: 44px;
    height: 44px;
    border-radius: 12px;
    object-fit: contain;
    background: ${palette.card};
  }
  .totals {
    display: grid;
    gap: 6px;
    color: ${palette.body};
  }
  .totals > :last-child {
    margin-top: 6px;
    padding-top: 12px;
    border-top: 1px solid ${palette.rule};
    color: ${palette.ink};
    font-size: 1.125rem;
    font-weight: 600;
  }
  .address {
    color: ${palette.body};
    white-space: pre-line;
  }
  .contact a {
    display: inline-block;
    padding: 12px 8px;
  }
`

export const invoiceStyles =
  statusStyles + screenStyles + payingStyles + printStyles
