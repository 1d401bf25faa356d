import { palette } from "@chat-orders/common/look/palette"
import { css } from "../styles"

export const printStyles = css`
  @media print {
    .on-screen,
    .chip,
    .button,
    #changed {
      display: none !important;
    }
    body,
    .band {
      background: none;
      font-size: 10pt;
      line-height: 1.35;
    }
    .band > div,
    main {
      max-width: none;
      padding: 8px 0;
    }
    main,
    .card {
      display: block;
    }
    .card {
      margin-bottom: 12px;
      border: 1px solid ${palette.outline};
      box-shadow: none;
    }
    .card > * + * {
      margin-top: 8px;
    }
    .whole,
    .totals {
      break-inside: avoid;
    }
    .facts > div,
    .facts > .copyable {
      display: flex;
      padding: 2px 0;
    }
    .copyable dd + dd {
      display: none;
    }
    .qr {
      width: 140px;
    }
    .thumb {
      width: 40px;
      height: 40px;
    }
  }
`
