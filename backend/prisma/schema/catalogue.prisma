model Picture {
  id           String   @id @default(uuid()) @db.Uuid
  shop_id      String   @db.Uuid
  content_type String
  bytes        Bytes
  created_at   DateTime @default(now()) @db.Timestamptz(3)

  shop Shop @relation(fields: [shop_id], references: [id])

  @@map("pictures")
}

model Product {
  id                String   @id @default(uuid()) @db.Uuid
  shop_id           String   @db.Uuid
  position          Int      @default(autoincrement())
  sku               String   @default("")
  name              String
  variant           String?
  price_minor       Int
  image_url         String?
  stock_on_hand     Int      @default(0)
  stock_reserved    Int      @default(0)
  stock_to_ship     Int      @default(0)
  aliases           String[] @default([])
  active            Boolean  @default(true)
  import_key        String?
  unpublished       Boolean  @default(false)
  catalogue_version Int      @default(0)
  idempotency_key   String?
  request_hash      String?
  updated_at        DateTime @default(now()) @updatedAt @db.Timestamptz(3)

  shop              Shop              @relation(fields: [shop_id], references: [id])
  order_lines       OrderLine[]
  reservation_lines ReservationLine[]
  stock_movements   StockMovement[]

  @@map("products")
}

model ImportMapping {
  shop_id     String @db.Uuid
  titles_hash String
  choices     Json

  @@id([shop_id, titles_hash])
  @@map("import_mappings")
}
