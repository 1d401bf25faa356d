import { defineWords } from "./define"

export const customersWords = defineWords({
  title: { en: "Customers", th: "ลูกค้า" },
  one: { en: "Customer", th: "ข้อมูลลูกค้า" },
  search: { en: "Search name, phone or email", th: "ค้นหาชื่อ เบอร์โทร หรืออีเมล" },
  none: { en: "No customers yet", th: "ยังไม่มีลูกค้า" },
  noneCaption: {
    en: "A customer is saved with their first order.",
    th: "ระบบจะบันทึกลูกค้าให้เมื่อสร้างออเดอร์แรกของเขา",
  },
  noMatch: { en: "No customers match", th: "ไม่พบลูกค้า" },
  showAll: { en: "Show all customers", th: "ดูลูกค้าทั้งหมด" },
  editContact: { en: "Edit contact", th: "แก้ไขข้อมูลติดต่อ" },
  name: { en: "Name", th: "ชื่อ" },
  phone: { en: "Phone", th: "เบอร์โทร" },
  email: { en: "Email", th: "อีเมล" },
  noEmail: { en: "No email", th: "ไม่มีอีเมล" },
  addresses: { en: "Addresses", th: "ที่อยู่" },
  editAddress: { en: "Edit address", th: "แก้ไขที่อยู่" },
  removeAddress: { en: "Remove address", th: "ลบที่อยู่" },
  addressRemoved: { en: "Address removed", th: "ลบที่อยู่แล้ว" },
  ordersKeepAddress: {
    en: "Orders already placed keep their own address.",
    th: "ออเดอร์ที่สร้างไปแล้วยังใช้ที่อยู่เดิมของออเดอร์",
  },
  undeletable: {
    en: "A customer who has orders cannot be deleted.",
    th: "ลูกค้าที่มีออเดอร์แล้วจะลบไม่ได้",
  },
  pastOrders: { en: "Past orders", th: "ประวัติออเดอร์" },
  noOrders: { en: "This customer has no orders.", th: "ลูกค้ารายนี้ไม่มีออเดอร์" },
  delete: { en: "Delete customer", th: "ลบลูกค้า" },
  deleteWarning: {
    en: "Their contact details and addresses will be erased. This cannot be undone.",
    th: "ข้อมูลติดต่อและที่อยู่จะถูกลบ และกู้คืนไม่ได้",
  },
  deleted: { en: "Customer deleted", th: "ลบลูกค้าแล้ว" },
})
