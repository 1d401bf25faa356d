/**
 * A small Thai and English dictionary of what shops sell, so that a customer
 * and a catalogue need not share a language. Commas and line ends part the
 * groups, and the words of a group mean the same. An underscore is a space
 * within an entry. A shop's own words belong in its products' aliases.
 */
export const glossary = `
  เสื้อ shirt top blouse, เสื้อยืด tee tshirt t_shirt, เชิ้ต เชิ๊ต shirt, กางเกง กกง เกง pants trousers
  ขาสั้น shorts, ยีนส์ ยีน jeans denim, กระโปรง กปง skirt, เดรส dress, ฮู้ด ฮู้ดดี้ hoodie
  แจ็คเก็ต แจ็กเก็ต jacket, โปโล polo, ครอป crop, โอเวอร์ไซส์ โอเวอร์ไซซ์ oversize oversized
  เลกกิ้ง leggings, บรา bra, ชุดนอน pajamas pyjamas, ว่ายน้ำ swim swimming, กันหนาว sweater
  ถุงเท้า sock, ถุงมือ glove, รองเท้า shoe, ผ้าใบ สนีกเกอร์ sneaker, แตะ sandal slipper flip_flop
  ส้นสูง heels, บูท boot, หมวก hat cap, แก๊ป แคป cap, หมวกกันน็อค helmet, ผ้าพันคอ scarf
  ผ้าคลุมไหล่ shawl, ผ้าถุง ผ้าซิ่น sarong, กระเป๋า bag, กระเป๋าผ้า ถุงผ้า tote tote_bag, เป้ backpack
  สะพายข้าง crossbody, กระเป๋าสตางค์ กระเป๋าตังค์ กระเป๋าตัง เป๋าตัง กระเป๋าเงิน wallet purse, เข็มขัด belt
  แว่น แว่นตา glasses, แว่นกันแดด sunglasses, นาฬิกา watch clock, สร้อยคอ necklace, สร้อย chain
  สร้อยข้อมือ กำไล bracelet bangle, แหวน ring, ต่างหู ตุ้มหู earring, จี้ pendant, มุก pearl
  ห่วง hoop, กิ๊บ กิ๊ฟ clip, แขนยาว long_sleeve, แขนสั้น short_sleeve, แขนกุด sleeveless
  เอวสูง high_waist high_waisted, พลีท pleated, ลายดอก floral, ลายทาง striped
  ผ้า cloth fabric, แคนวาส ผ้าใบ canvas, ลินิน linen, คอตตอน ฝ้าย cotton, ผ้าไหม silk, ไหมพรม yarn knit
  หนัง leather, ไม้ wood wooden, ไม้ไผ่ ไผ่ bamboo, ไม้สัก teak, หวาย rattan, สาน woven
  เซรามิก เซรามิค ceramic, ดินเผา terracotta clay, สแตนเลส stainless, เหล็ก steel iron
  พลาสติก plastic, ซิลิโคน silicone, ยาง rubber, ยางพารา latex, กระจก glass mirror, หิน stone
  ทองเหลือง brass, กระดาษ paper
  เซรั่ม ซีรั่ม serum, วิตามิน วิต vitamin vit, c ซี, วิตซี วิตามินซี vit_c vitamin_c
  ไฮยา ไฮยาลูรอน hya hyaluron hyaluronic, ไนท์ กลางคืน night, ลิป ลิปสติก lip lipstick
  ทินท์ ทิ้นท์ ทินต์ ติ้นท์ tint, บาล์ม ยาหม่อง balm, กลอส gloss, แมท แมตต์ แมทท์ matte
  กันแดด sunscreen sunblock sun_screen ซันสกรีน, โทนเนอร์ toner, โลชั่น lotion, โฟม foam, เจล gel
  ออยล์ น้ำมัน oil, มาส์ก มาสก์ มาร์ค มาส์ค มาร์ก แมสก์ mask, คลีนซิ่ง cleansing
  คลีนเซอร์ ล้างหน้า cleanser face_wash, มอยส์เจอไรเซอร์ มอยเจอร์ไรเซอร์ มอยส์เจอร์ มอยส์ moisturizer moisturiser
  สครับ scrub, สเปรย์ spray, บลัช บลัชออน blush, คุชชั่น cushion, รองพื้น foundation, แป้ง powder flour
  มาสคาร่า mascara, คิ้ว เขียนคิ้ว eyebrow brow, อายไลเนอร์ eyeliner, คอลลาเจน collagen, สิว acne
  แชมพู ยาสระผม shampoo, ครีมนวด conditioner, สบู่ soap, น้ำหอม perfume, ยาสีฟัน toothpaste
  แปรง brush, แปรงสีฟัน toothbrush, ยาดม inhaler, สมุนไพร herbal herb, นวด massage, ผิวกาย body
  เทียน เทียนหอม candle, ก้านหอม diffuser, ธูป incense, หอมระเหย essential, รีฟิล ถุงเติม refill
  ลาเวนเดอร์ lavender, มะลิ jasmine, ตะไคร้ lemongrass, ขมิ้น turmeric, ว่านหางจระเข้ aloe, ถ่าน ชาโคล charcoal
  เคส case, ฟิล์ม film screen_protector, ไอโฟน iphone ip, ไอแพด ipad, ซัมซุง samsung
  หูฟัง earphone earbuds headphone, พาวเวอร์แบงค์ พาวเวอร์แบงก์ เพาเวอร์แบงค์ แบตสำรอง powerbank power_bank
  สายชาร์จ cable, หัวชาร์จ อะแดปเตอร์ charger adapter, ลำโพง speaker, ไร้สาย wireless, เมาส์ mouse
  คีย์บอร์ด keyboard, ขาตั้ง ที่ตั้ง stand tripod, แบต แบตเตอรี่ battery, กล้อง camera, พัดลม fan
  โคมไฟ lamp, หลอดไฟ bulb, ตะเกียง lantern, ไฟฉาย torch flashlight, ปลั๊ก plug, มือถือ โทรศัพท์ phone
  กาแฟ coffee, ชา tea, ชาไทย thai_tea, ลาเต้ latte, มัทฉะ มัจฉะ matcha, โกโก้ cocoa, อู่หลง oolong
  เมล็ด bean seed, คั่ว roast roasted, คั่วอ่อน light, คั่วเข้ม dark, บด ground, ดริป drip, ผง powder
  กรอง filter, นม milk, น้ำผลไม้ juice, ไซรัป น้ำเชื่อม syrup, น้ำผึ้ง honey, แยม jam
  ช็อกโกแลต ช็อคโกแลต ชอคโกแลต ช็อก ช็อค ชอค chocolate choc choco, วานิลลา วนิลา vanilla
  เค้ก cake, คุกกี้ cookie, บราวนี่ brownie, ครัวซองต์ ครัวซอง croissant, ขนมปัง ปัง bread bun
  พาย pie, ทาร์ต tart, ชีส cheese, ชีสเค้ก cheesecake, โยเกิร์ต yogurt yoghurt, เนย butter
  คาราเมล caramel, ขนม หนม snack treat, สังขยา custard, ใบเตย pandan, เผือก taro, งา sesame
  สตรอว์เบอร์รี สตรอว์เบอร์รี่ สตรอเบอร์รี่ สตรอเบอรี่ สตอเบอรี่ สตรอ strawberry
  บลูเบอร์รี่ บลูเบอรี่ blueberry, เชอร์รี่ เชอรี่ cherry, มะนาว เลมอน lemon lime, มะม่วง mango
  ทุเรียน durian, มะพร้าว coconut, กล้วย banana, มังคุด mangosteen, ลำไย longan, ลิ้นจี่ lychee
  เงาะ rambutan, สับปะรด pineapple, ส้มโอ pomelo, มะขาม tamarind, องุ่น grape, แตงโม watermelon
  ฝรั่ง guava, มะละกอ papaya, ขนุน jackfruit, เสาวรส passion_fruit, อะโวคาโด avocado, แอปเปิ้ล apple
  ผลไม้ fruit, ผัก vegetable veggie, มะเขือเทศ tomato, ข้าวโพด corn, ฟักทอง pumpkin, เห็ด mushroom
  เห็ดหอม shiitake, กระเทียม garlic, ขิง ginger, พริก chili chilli, พริกไทย pepper, เกลือ salt
  อัลมอนด์ almond, ถั่ว nut bean, ถั่วลิสง peanut, มะม่วงหิมพานต์ cashew, สาหร่าย seaweed, เต้าหู้ tofu
  ข้าว rice, ข้าวเหนียว sticky_rice, ข้าวกล้อง brown_rice, บะหมี่ ก๋วยเตี๋ยว noodle, ไข่ egg, ไข่เค็ม salted_egg
  หมู pork, ไก่ chicken, เนื้อ เนื้อวัว beef, เป็ด duck, แกะ lamb, ตับ liver, ปลา fish, กุ้ง shrimp prawn
  หมึก ปลาหมึก squid, ปู crab, หอย shellfish, ทะเล ซีฟู้ด seafood, แซลมอน salmon, ทูน่า tuna, ปลาทู mackerel
  ไส้กรอก sausage, ลูกชิ้น meatball, หมูหยอง pork_floss floss, กะปิ shrimp_paste, น้ำปลา fish_sauce
  น้ำพริก chili_paste chilli_paste, พริกแกง curry_paste, แกง curry, ซอส น้ำจิ้ม sauce, ต้มยำ tom_yum
  แห้ง อบแห้ง dried dry, ทอด fried, กรอบ crispy chips, ย่าง grilled, สด fresh, แช่แข็ง frozen
  เผ็ด spicy, หวาน sweet, เค็ม salted salty, ออริจินัล ดั้งเดิม original, ออร์แกนิก organic, เปียก wet
  สุนัข หมา dog, ลูกสุนัข ลูกหมา puppy, แมว cat, ลูกแมว kitten, กระต่าย rabbit bunny, หมี bear, ช้าง elephant
  นก bird, ไดโนเสาร์ ไดโน dinosaur dino, อาหาร food, ทราย litter sand, ปลอกคอ collar, สายจูง leash
  ของเล่น toy, ตุ๊กตา doll plush, ตัวต่อ บล็อก blocks, จิ๊กซอว์ puzzle jigsaw, ผ้าอ้อม แพมเพิส เพิส แพมเพิร์ส diaper nappy
  ขวดนม baby_bottle, ทิชชู่ tissue wipes, ผ้ากันเปื้อน apron bib, เด็ก baby kid
  สติกเกอร์ สติ๊กเกอร์ ติ๊กเกอร์ sticker, สมุด notebook, หนังสือ book, เทป tape, วาชิ washi, ปากกา pen, ดินสอ pencil
  ยางลบ eraser, ไม้บรรทัด ruler, กรรไกร scissors, กาว glue, พู่กัน brush
  ไฮไลท์ ไฮไลต์ highlighter, โปสการ์ด postcard, ปฏิทิน calendar, แฟ้ม folder, พวงกุญแจ keychain keyring
  เข็ม needle hook, ด้าย thread, เชือก rope, ริบบิ้น ribbon, ลูกปัด bead
  เวย์ whey, โปรตีน protein, โยคะ yoga, เสื่อ mat, ดัมเบล dumbbell, ยางยืด band, วิ่ง running
  เต็นท์ เต้นท์ tent, ถุงนอน sleeping_bag, เปล hammock, เตา stove, แก๊ส gas, จักรยาน bike bicycle
  ร่ม umbrella, หมอน pillow, หมอนอิง cushion, หมอนข้าง bolster, ปลอกหมอน pillowcase pillow_case
  ผ้าห่ม blanket, ผ้านวม duvet quilt, ผ้าปู ผ้าปูที่นอน bedsheet bed_sheet, ผ้าขนหนู ผ้าเช็ดตัว towel, ที่นอน bed mattress
  ผ้าม่าน ม่าน curtain, พรม rug carpet, เก้าอี้ chair, โต๊ะ table, ชั้นวาง shelf, ตะกร้า basket, แจกัน vase
  แก้ว mug cup glass, แก้วเก็บความเย็น tumbler, กระติก กระบอกน้ำ ขวดน้ำ flask water_bottle, จาน plate, ชาม ถ้วย bowl
  ช้อน spoon, ส้อม fork, มีด knife, ตะเกียบ chopsticks, เขียง cutting_board, กระทะ pan wok, หม้อ pot
  ตะหลิว spatula, กาน้ำ kettle teapot, ฝา lid, พับ folding, ไม้แขวน hanger, ไม้กวาด broom
  ต้นไม้ plant, ดอกไม้ flower, กระบองเพชร แคคตัส cactus, กล้วยไม้ orchid, ทานตะวัน sunflower
  ดิน soil, ปุ๋ย fertilizer fertiliser, บัวรดน้ำ watering_can, สายยาง hose
  สว่าน drill, ค้อน hammer, ไขควง screwdriver, ประแจ wrench, คีม pliers
  ยีราฟ giraffe, สิงโต lion, เสือ tiger, ลิง monkey, ม้า horse, วาฬ whale, ฉลาม shark, ผีเสื้อ butterfly
  รถ car, แม่เหล็ก magnetic, ที่วาง holder, ไฟ light, กล่อง box, ผ้าห่อตัว swaddle, จุกหลอก pacifier, จุกนม teat
  ยางกัด teether, แรกเกิด newborn, ซักผ้า laundry, ล้างจาน dishwashing, เห็บ tick, หมัด flea, ฟัน dental tooth
  สายรัดอก harness, อกไก่ chicken_breast, ผม hair, ใบหน้า หน้า face facial, มือ hand, เท้า foot, เล็บ nail
  โบว์ bow, กำมะหยี่ velvet, ลูกไม้ lace, ซาติน satin, ขนสัตว์ wool, ที่คาดผม headband, กระเป๋าเดินทาง suitcase luggage
  ครก mortar, ปิ่นโต lunch_box tiffin, ไม้ถูพื้น ม็อบ mop, ถัง bucket, กระดาษกรอง filter_paper, เครื่องบด grinder, ตาชั่ง scale
  ลูกบอล บอล ball, เก็บ storage, น้ำ water, ใบไม้ leaf, ป่า wild forest, ภูเขา mountain, ธรรมชาติ natural
  ยาว long, สั้น short, กลม round, เหลี่ยม square, หนา thick, บาง thin, กันน้ำ waterproof
  ผู้ชาย ชาย men, ผู้หญิง หญิง women, หัวใจ heart, ดาว star, พระจันทร์ moon
  กล้าม vest singlet tank_top, กางเกงใน กกน underwear briefs panties, สายเดี่ยว camisole, คาร์ดิแกน cardigan
  สูท suit blazer, กันฝน raincoat, บอดี้สูท bodysuit romper onesie, เอี๊ยม overalls dungarees, นักเรียน uniform
  ถุงน่อง tights stockings, ยางรัดผม scrunchie hair_tie, กำไลข้อเท้า สร้อยข้อเท้า anklet, เข็มกลัด brooch
  คอนซีลเลอร์ concealer, ตะไบ file, ยาทาเล็บ nail_polish, รีมูฟเวอร์ น้ำยาล้าง remover, จมูกเล็บ cuticle
  ขนตา lash lashes eyelash, สำลี cotton_pad, หวี comb, มีดโกน razor, โรลออน ระงับกลิ่น deodorant, ฟองน้ำ sponge
  ก้านไม้หอม ก้านหอม reed, ทีไลท์ tealight, ตะไคร้หอม citronella, แพะ goat, ยุง mosquito, ทดลอง เทสเตอร์ tester sampler
  น้ำมันปลา ฟิชออย ฟิชออยล์ fish_oil, แคลเซียม calcium, โพรไบโอติก โปรไบโอติก probiotic, ลูกประคบ compress
  ท็อปเปอร์ topper, กันเปื้อน protector, โปร่ง sheer, หน้าต่าง window, ประตู door, ราว rail, มุ้ง mosquito_net
  ผ้าคลุม cover, ถาด กระบะ tray, ที่รองแก้ว coaster, ลิ้นชัก drawer, ถังขยะ bin, กรอบรูป photo_frame
  กุญแจ ล็อก ล็อค lock, ปั๊ม pump, หล่อลื่น lube lubricant, ปัดน้ำฝน wiper, ชิลด์ visor, ที่จับ ขาจับ ที่ยึด mount
  กล้องติดรถ dashcam dash_cam, เมมโมรี่ memory, มอเตอร์ไซค์ มอไซค์ มอไซ motorbike motorcycle scooter
  คาดหัว headlamp, ฟลายชีท ทาร์ป tarp flysheet, สมอบก peg, รอก reel, เหยื่อ lure bait, ตกปลา fishing, กบ frog
  เป่าลม inflatable, พกพา portable, เข่า knee, ยางยืด resistance_band, กระโดด skipping jump, แก้วเชค เชคเกอร์ shaker
  ตู้ปลา aquarium fish_tank, กรง cage, ที่ตัก scoop, นกแก้ว parrot, หงส์หยก budgie, แฮมสเตอร์ hamster, หญ้า grass hay
  ลับเล็บ scratcher, ไม้สน pine, นิทาน storybook, สีเทียน crayon, สีน้ำ watercolour watercolor, ระบายสี colouring coloring
  แบบฝึก workbook, สารานุกรม encyclopedia, บังคับ remote_control rc, ซองจดหมาย envelope, ตราปั๊ม stamp, กบเหลา sharpener
  โคลด์บรูว์ สกัดเย็น cold_brew, ชาไทย ชาเย็น, หน้าไหม้ บาสก์ basque burnt, ลูกเกด raisin, โฮลวีต โฮลวีท whole_wheat wholemeal
  โดนัท donut doughnut, วุ้น เยลลี่ jelly, ลูกอม candy, ข้าวโอ๊ต oat, น้ำส้มสายชู vinegar, ซีอิ๊ว soy_sauce, ถั่วเหลือง soy
  วุ้นเส้น glass_noodle, ซี่โครง rib, แคบหมู crackling pork_rind, ดอง pickled, ไส้อั่ว sai_ua, ข้าวซอย khao_soi
  น้ำพริก nam_prik nam_phrik, แหนม naem, หมูยอ moo_yor mu_yo, ปลาร้า pla_ra, ฮังเล hang_lay hung_lay
  กะเพรา กระเพรา kaprao krapow basil, พะแนง แพนง panang, มัสมั่น massaman, ส้มตำ som_tam, ผัดไทย pad_thai`
