model StorefrontKey {
  id         String   @id @default(uuid()) @db.Uuid
  shop_id    String   @db.Uuid
  label      String?
  key_hash   String   @unique
  hint       String
  created_at DateTime @default(now()) @db.Timestamptz(3)

  shop Shop @relation(fields: [shop_id], references: [id])

  @@map("storefront_keys")
}

model Reservation {
  id         String           @id @default(uuid()) @db.Uuid
  shop_id    String           @db.Uuid
  reference  String
  state      ReservationState @default(held)
  /// Committed by a linked website, which has yet to complete the order.
  to_ship    Boolean          @default(false)
  expires_at DateTime         @db.Timestamptz(3)
  created_at DateTime         @default(now()) @db.Timestamptz(3)

  shop            Shop              @relation(fields: [shop_id], references: [id])
  lines           ReservationLine[]
  stock_movements StockMovement[]

  @@unique([shop_id, reference])
  @@map("reservations")
}

model ReservationLine {
  reservation_id String @db.Uuid
  product_id     String @db.Uuid
  qty            Int

  reservation Reservation @relation(fields: [reservation_id], references: [id])
  product     Product     @relation(fields: [product_id], references: [id])

  @@id([reservation_id, product_id])
  @@map("reservation_lines")
}

enum ReservationState {
  held
  committed
  released
  lapsed

  @@map("reservation_state")
}

model Website {
  shop_id        String   @id @db.Uuid
  address        String
  last_called_at DateTime @default(now()) @db.Timestamptz(3)

  @@map("websites")
}

/// A product or variation, as the website last sent it.
model WebsiteItem {
  shop_id     String              @db.Uuid
  id          String
  sku         String
  name        String
  variant     String?
  price_minor Int?
  image_url   String?
  /// The website's own count, as it stood when ours took over.
  stock       Int?
  published   Boolean
  state       WebsiteItemState
  problem     WebsiteItemProblem?
  /// The products that an unclear item could be.
  candidates  String[]            @db.Uuid
  /// Outlasts the link, for the orders that still have the item on them.
  product_id  String?             @db.Uuid
  /// Since when its sales come out of our stock.
  counted_at  DateTime?           @db.Timestamptz(3)

  @@id([shop_id, id])
  @@map("website_items")
}

model WebsiteOrder {
  shop_id        String    @db.Uuid
  id             String
  number         String
  /// Of its latest attempt.
  reservation_id String?   @db.Uuid
  as_of          Float     @default(0)
  stock_reduced  Boolean   @default(false)
  /// On hold or still to ship.
  open           Boolean   @default(false)
  /// The units that it could not take, as [{product_id, qty}].
  short          Json      @default("[]")
  /// Set while the owner has yet to deal with those.
  short_at       DateTime? @db.Timestamptz(3)
  heard_at       DateTime? @db.Timestamptz(3)

  @@id([shop_id, id])
  @@map("website_orders")
}

enum WebsiteItemState {
  waiting
  apart
  linked

  @@map("website_item_state")
}

enum WebsiteItemProblem {
  unclear
  no_price
  no_name
  count_differs
  uncounted

  @@map("website_item_problem")
}
