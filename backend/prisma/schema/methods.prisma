model DeliveryMethod {
  id        String  @id @default(uuid()) @db.Uuid
  shop_id   String  @db.Uuid
  position  Int     @default(autoincrement())
  name      String
  fee_minor Int
  pickup    Boolean @default(false)
  active    Boolean @default(true)

  shop   Shop    @relation(fields: [shop_id], references: [id])
  orders Order[]

  @@map("delivery_methods")
}

model PaymentMethod {
  id             String      @id @default(uuid()) @db.Uuid
  shop_id        String      @db.Uuid
  position       Int         @default(autoincrement())
  kind           PaymentKind
  label          String
  bank_name      String?
  account_name   String?
  account_number String?
  promptpay_id   String?
  active         Boolean     @default(true)

  shop   Shop    @relation(fields: [shop_id], references: [id])
  orders Order[]

  @@map("payment_methods")
}

enum PaymentKind {
  bank_transfer
  online
  cash_on_delivery

  @@map("payment_kind")
}
