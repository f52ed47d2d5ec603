<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <include part="props"/>
  <include part="bowl" vessel="#ffffff" transform="scale(.8)"/>
  <include part="liquid" main="{blend}" transform="scale(.83)"/>
  <first>
    <scatter if-title="salsa|pico|chutney|relish|caponata|sambol|pickle|kimchi|caviar" of="piece" shape="dice" coverage="1.1" scale="1.3" area="circle 0 0 96"/>
    <g>
      <path d="M2 4C18 -8 0 -28 -18 -16C-42 2 -24 42 8 40C52 36 62 -16 34 -46C4 -74 -58 -62 -70 -12C-76 30 -48 66 -10 72" stroke="{blend -11}" stroke-width="13"/>
      <path d="M2 4C18 -8 0 -28 -18 -16C-42 2 -24 42 8 40C52 36 62 -16 34 -46C4 -74 -58 -62 -70 -12C-76 30 -48 66 -10 72" stroke="{blend +24}" stroke-width="6" transform="translate(-4 -6)"/>
      <path if-food="olive-oil" d="M-28 8C-24 32 -6 42 12 40C40 36 54 10 48 -16" stroke="#ddb52c" stroke-width="6"/>
      <scatter if-title="with (stewed|fried|spiced)" of="accompaniment" form="cooked" coverage=".9" area="circle 0 0 48"/>
      <scatter of="pulse | protein fruit" form="cooked" limit="1" count="7" max-extent="10" area="circle 0 0 34"/>
    </g>
  </first>
  <scatter if-food="paprika|cayenne" shape="speck" colour="#cf421c" count="50" shadow="none" area="circle 0 0 72"/>
  <include part="garnish" transform="scale(.78)"/>
  <ring unless-title="with (stewed|fried|spiced)|chickpeas|puree" of="accompaniment" limit="2" radius="126" count="18" scale="1.7" max-extent="21" angle="50"/>
  <first>
    <row if-has="flatbread snack" of="flatbread snack" shape="triangle" limit="1" line="-142 20 -84 106" count="4" scale="1.6" angle="-20"/>
    <repeat if-has="bread" at="-138 56 62 .5; -108 96 42 .5">
      <include part="bread-slice"/>
    </repeat>
  </first>
</g>
