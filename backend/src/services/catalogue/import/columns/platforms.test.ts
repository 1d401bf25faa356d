import { describe, expect, test } from "vitest"
import { like, read } from "../../../../../test/support/product-file"

test.each([
  "Handle,Title,Published,Status,Option1 Value,Option2 Value,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Compare At Price,Image Src,Variant Image",
  "URL handle,Title,Published on online store,Status,Option1 value,Option2 value,SKU,Inventory tracker,Inventory quantity,Price,Compare-at price,Product image URL,Variant image URL",
])("a Shopify export with the header %.10s…", async (header) => {
  const { products, created, skipped, without_stock } = await read([
    header,
    "tee,Tee,TRUE,active,S,Red,'0041,shopify,4,19.99,25,https://p.test/a,",
    "tee,,,,M,Red,X,shopify,-2,21,25,https://p.test/b,https://p.test/m",
    "tee,,,,,,,,,,,https://p.test/c,",
    "mug,Mug,false,active,Default Title,,X,,1,5,,,",
    "pin,Pin,true,draft,Default Title,,,shopify,,2,,,",
  ])
  expect(products).toEqual([
    ["0041", "Tee", "S / Red", 1999, 4],
    ["X", "Tee", "M / Red", 2100, 0],
    ["X", "Mug", null, 500, 9],
    ["", "Pin", null, 200, 9],
  ])
  expect(created.map((p) => [p.active, p.image_url])).toEqual([
    [true, "https://p.test/a"],
    [true, "https://p.test/m"],
    [false, null],
    [false, null],
  ])
  expect(skipped).toEqual(like(/^4 Only an extra picture/))
  expect(without_stock).toBe(2)
})

describe("a WooCommerce export", () => {
  test("sells simple products and variations", async () => {
    const { products, created, skipped, warnings } = await read([
      "ID,Type,SKU,Name,Published,In stock?,Stock,Regular price,Images,Parent,Attribute 1 value(s)",
      '3,"variation, virtual",,,1,1,parent,30,,id:1,"1\\,5 m"',
      '1,variable,,Rope &amp; hook,0,1,50,,"https://p.test/a, https://p.test/b",,"1\\,5 m, 2 m"',
      "2,variable,tee,Tee,1,1,,,,,Red",
      "4,variation,tee-red,Tee - Red,1,1,'-1,20,,tee,Red",
      '5,"simple, downloadable",song,Song,\'-1,1,,3,,,Blue',
      "6,simple,cap,Cap,1.0,0,,8,,,",
      "7,grouped,set,Set,1,1,,,,,",
      "8,external,flag,Flag,1,1,,11,,,",
    ])
    expect(products).toEqual([
      ["", "Rope & hook", "1,5 m", 3000, 9],
      ["tee-red", "Tee", "Red", 2000, 0],
      ["song", "Song", null, 300, 9],
      ["cap", "Cap", null, 800, 0],
    ])
    expect(created.map((p) => p.active)).toEqual([false, true, false, true])
    expect(created[0].image_url).toBe("https://p.test/a")
    expect(skipped).toEqual(like(/^3 A var/, /^4 A var/, /^8 A gr/, /^9 An ex/))
    expect(warnings).toEqual(
      like(/^2 .*shared/, /^5 .*negative/, /^7 .*out of/),
    )
  })

  test.each([
    ["", "", [1500]],
    ["2027-01-06 0:00:00", "2027-01-06 23:59:59", [1500]],
    ["", "2027-01-06", [1500]],
    ["", "2027-01-05 23:59:59", [2000]],
    ["2027-01-07 0:00:00", "", [2000]],
    ["", "31/12/2569 23:59", [2000]],
    ["11 Nov 2026 00:00:00", "Jan 6, 2027 1:00 PM", [1500]],
    ["", "Jan 6, 2027 12:15 AM", [2000]],
    ["", "31 ธ.ค. 69", [2000]],
    ["46337", "12/31/26", [2000]],
    ["2/1/2027", "", []],
    ["", "soon", []],
  ])("a sale from %j to %j costs %j", async (starts, ends, expected) => {
    const { prices } = await read([
      "Type,Name,Date sale price starts,Date sale price ends,Sale price,Regular price",
      `simple,Cap,"${starts}","${ends}",15,20`,
    ])
    expect(prices).toEqual(expected)
  })
})

test("a Loyverse export of two stores asks which, and follows that one", async () => {
  const file = [
    "Handle,SKU,Name,Option 1 value,Track stock,Available for sale [A],Price [A],In stock [A],Available for sale [B],Price [B],In stock [B]",
    "tee,1,Tee,S,Y,N,10.00,1.000,Y,10.00,5.000",
    "tee,2,,M,Y,Y,10.00,2.000,N,10.00,2.500",
    "wrap,3,Wrapping,,N,Y,5.00,,N,5.00,",
  ]
  expect((await read(file)).asks).toEqual(["stock: In stock [A],In stock [B]"])
  const { created, skipped } = await read(file, "THB", {
    "In stock [B]": "stock",
  })
  expect(created).toMatchObject([
    { name: "Tee", variant: "S", stock: 5, active: true },
    { name: "Wrapping", stock: 9, active: false },
  ])
  expect(skipped).toEqual(like(/^3 Stock "2.500"/))
})

test("listings stay apart once a spreadsheet has rounded their long ids", async () => {
  const { products } = await read([
    "product_id,product_name,sku_id,variation_value,price,quantity",
    "1.7E+18,Cap,1.7E+18,Default,5,1",
    "1.7E+18,Bag,1.7E+18,ค่าเริ่มต้น,6,2",
  ])
  expect(products).toEqual([
    ["", "Cap", null, 500, 1],
    ["", "Bag", null, 600, 2],
  ])
})

test.each([
  "ps_product_name|1|0,ps_sku_parent_short|0|0,et_title_variation_integration_no|0|0,et_title_variation_1|0|0,et_title_option_for_variation_1|0|0,ps_price|1|1,ps_stock|0|1",
  "product_name,brand,parcel_weight,property_name_1,property_value_1,price,warehouse_quantity/70001",
])(
  "the upload template %.15s… gives options without their names",
  async (header) => {
    const { products, skipped } = await read([
      header,
      "Required,,,Such as Colour,Such as Red,1 to 500000,",
      "Cap,,1,Colour,Red,89,24",
    ])
    expect([products, skipped]).toEqual([[["", "Cap", "Red", 8900, 24]], []])
  },
)
