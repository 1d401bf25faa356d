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
