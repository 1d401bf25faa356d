model StockMovement {
  id              Int          @default(autoincrement())
  product_id      String       @db.Uuid
  kind            MovementKind
  on_hand_delta   Int
  reserved_delta  Int
  to_ship_delta   Int          @default(0)
  order_id        String?      @db.Uuid
  reservation_id  String?      @db.Uuid
  member_id       String?      @db.Uuid
  reason          String?
  idempotency_key String?
  created_at      DateTime     @default(now()) @db.Timestamptz(3)

  product     Product      @relation(fields: [product_id], references: [id])
  order       Order?       @relation(fields: [order_id], references: [id])
  reservation Reservation? @relation(fields: [reservation_id], references: [id])
  member      Member?      @relation(fields: [member_id], references: [id])

  @@id([product_id, id])
  @@map("stock_movements")
}

enum MovementKind {
  open
  adjust
  reserve
  release
  sell
  unsell
  dispatch
  unpack
  return

  @@map("movement_kind")
}
