<g>
  <include part="table"/>
  <include part="spoon" transform="translate(0 -20) scale(-1 1)"/>
  <include part="bowl"/>
  <include part="props"/>
  <include part="liquid" main="{blend}"/>
  <first>
    <path if-has="cream yogurt milk" d="M2 4C16 -6 0 -24 -16 -14C-38 2 -20 36 8 34C44 30 52 -14 28 -38C4 -60 -44 -54 -60 -18" stroke="{blend +80}" stroke-width="7"/>
    <g>
      <path d="M2 4C16 -6 0 -24 -16 -14C-38 2 -20 36 8 34C44 30 52 -14 28 -38C4 -60 -44 -54 -60 -18" stroke="{blend +26}" stroke-width="7"/>
    </g>
  </first>
  <scatter shape="droplet" colour="{fat}" count="12" shadow="none" area="circle 0 0 96"/>
  <scatter of="accompaniment" form="cooked" limit="2" count="9" max-extent="24" area="circle -14 -8 62"/>
  <scatter if-title="rice|pastina|vermicelli|orzo" of="grain pasta" limit="1" count="60" max-extent="7" shadow="none" area="circle 0 0 96"/>
  <scatter of="bread" coat="#e0a045 35" count="6" area="ellipse 48 28 38 52"/>
  <include part="garnish" transform="translate(10 10) scale(.88)"/>
  <include part="fried-egg"/>
</g>
