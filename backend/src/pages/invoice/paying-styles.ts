import { palette } from "@chat-orders/common/look/palette"
import { css } from "../styles"

/** The amount due, the QR, the bank account and the forms. */
export const payingStyles = css`
  .next {
    margin-top: 4px;
    color: ${palette.body};
  }
  .next a {
    display: inline-block;
  }
  .due {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 0 12px;
  }
  .due h2 {
    width: 100%;
    font-size: 0.875rem;
    font-weight: 400;
    color: ${palette["muted-strong"]};
  }
  .due p {
    font-size: 2rem;
    font-weight: 600;
    line-height: 1.3;
    letter-spacing: -0.02em;
  }
  .due small {
    width: 100%;
    font-size: 0.875rem;
    color: ${palette.success};
  }
  .glance {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    margin: -16px 0 -10px;
    font-size: 0.875rem;
    text-decoration: none;
    white-space: nowrap;
  }
  .glance span:first-child {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
    color: ${palette["muted-strong"]};
  }
  .glance span:last-child {
    text-decoration: underline;
  }
  #qr:not(:target) .enlarged {
    display: none;
  }
  #qr:target {
    position: fixed;
    z-index: 1;
    top: 0;
    left: 0;
    display: grid;
    grid-template-columns: minmax(0, 340px);
    grid-auto-rows: max-content;
    justify-content: center;
    gap: 16px;
    width: 100%;
    height: 100%;
    padding: 3vh 24px;
    overflow: auto;
    background: ${palette.card};
    text-align: center;
  }
  #qr:target .qr {
    width: 42vh;
  }
  .enlarged strong {
    display: block;
    font-size: 2rem;
  }
  .qr {
    margin: 0 auto;
    width: 224px;
    max-width: 100%;
    overflow: hidden;
    border: 1px solid ${palette.peach};
    border-radius: 12px;
  }
  .qr figcaption {
    padding: 4px;
    background: ${palette.peach};
    color: ${palette.cocoa};
    font-size: 0.875rem;
    font-weight: 600;
    text-align: center;
  }
  .qr div {
    position: relative;
    padding-top: 100%;
  }
  .qr svg,
  .qr img {
    position: absolute;
    top: 0;
    left: 0;
    width: 100%;
    height: 100%;
    stroke: black;
    shape-rendering: crispEdges;
    color: transparent;
  }
  .pair {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  .pair > * {
    flex: 1 0 8.5rem;
    padding: 8px;
  }
  .account h3 {
    margin-bottom: 4px;
    font-size: 1rem;
  }
  .account {
    padding-top: 16px;
    border-top: 1px solid ${palette.inset};
  }
  .account .facts > :first-child {
    border: 0;
  }
  .fold {
    display: block;
    padding: 0 16px;
  }
  summary {
    padding: 12px 0;
    color: ${palette.cocoa};
    font-weight: 600;
    cursor: pointer;
  }
  .fold > div {
    padding-bottom: 16px;
  }
  #standing #details,
  .field + #details {
    padding-top: 16px;
    border-top: 1px solid ${palette.inset};
  }
  #places {
    margin-top: 4px;
    background: ${palette.cream};
  }
  [type="file"] {
    padding: 8px;
    border-style: dashed;
    background: ${palette.cream};
    font-size: 0.875rem;
  }
  ::-webkit-file-upload-button {
    min-height: 44px;
    margin-right: 12px;
    padding: 0 14px;
    border: 0;
    border-radius: 8px;
    background: ${palette.peach};
    color: ${palette.cocoa};
    font: inherit;
    font-weight: 600;
  }
  ::-webkit-date-and-time-value {
    text-align: left;
  }
  .preview {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    gap: 12px;
    margin: 4px 0;
  }
  .preview img {
    min-width: 0;
    max-height: 200px;
    border: 1px solid ${palette.rule};
    border-radius: 8px;
    object-fit: contain;
  }
`
