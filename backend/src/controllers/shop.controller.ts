import { limits } from "@chat-orders/common/rules/limits"
import { idParams } from "@chat-orders/common/schemas/envelope"
import {
  pictureSchema,
  shopPatchSchema,
  shopSchema,
} from "@chat-orders/common/schemas/shop"
import { checkDatabase } from "../services/accounts/health.service"
import {
  readPicture,
  storePicture,
} from "../services/catalogue/picture.service"
import { editShop } from "../services/accounts/shop.service"
import { action } from "./action"

export const health = action({}, checkDatabase)

export const read = action({ returns: shopSchema }, ({ caller }) => caller.shop)

export const edit = action(
  { body: shopPatchSchema, returns: shopSchema },
  ({ caller, body }) => editShop(caller.shop, body),
)

export const uploadPicture = action(
  {
    form: { field: "file", maxBytes: limits.pictureBytes },
    returns: pictureSchema,
    status: 201,
  },
  ({ shopId, req }) => storePicture(shopId, req.file?.path ?? Buffer.alloc(0)),
)

export const picture = action(
  { params: idParams, sends: "image/*" },
  async ({ params, res }) => {
    const { content_type, bytes } = await readPicture(params.id)
    res
      .set("Cache-Control", "public, max-age=31536000, immutable")
      // Emails and the storefront show these too.
      .set("Cross-Origin-Resource-Policy", "cross-origin")
      .type(content_type)
      .send(bytes)
  },
)
