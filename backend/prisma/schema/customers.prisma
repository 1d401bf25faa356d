model Customer {
  id         String   @id @default(uuid()) @db.Uuid
  shop_id    String   @db.Uuid
  name       String
  phone      String
  email      String?
  corrected  Boolean  @default(false)
  created_at DateTime @default(now()) @db.Timestamptz(3)
  updated_at DateTime @default(now()) @updatedAt @db.Timestamptz(3)

  shop      Shop      @relation(fields: [shop_id], references: [id])
  addresses Address[]
  orders    Order[]

  @@unique([shop_id, phone])
  @@map("customers")
}

model Address {
  id              String   @id @default(uuid()) @db.Uuid
  customer_id     String   @db.Uuid
  line1           String
  subdistrict     String?
  district        String?
  province        String
  postcode        String
  country         String   @db.Char(2)
  recipient_name  String?
  recipient_phone String?
  fingerprint     String
  last_used_at    DateTime @default(now()) @db.Timestamptz(3)

  customer Customer @relation(fields: [customer_id], references: [id], onDelete: Cascade)

  @@unique([customer_id, fingerprint])
  @@map("addresses")
}
