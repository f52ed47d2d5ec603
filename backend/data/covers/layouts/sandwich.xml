<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <repeat at="-14 -26 -14 .92; 14 62 6 .95">
    <rect x="-100" y="0" width="208" height="50" rx="14" fill="#2b2118" fill-opacity=".16"/>
    <rect x="-102" y="20" width="204" height="21" rx="8" fill="{dough +20}" stroke="{dough #a85f22 65}" stroke-width="3.5"/>
    <include part="filling-layers" transform="translate(0 2) scale(1 .85)"/>
    <path d="M-102 -36L-12 -96Q0 -103 12 -96L102 -36z" fill="{dough #e2a650 45}" stroke="{dough #a85f22 65}" stroke-width="5"/>
    <path d="M-50 -46l40 -34M-16 -44l32 -28M20 -44l18 -15" stroke="{dough #a85f22 50}" stroke-width="5"/>
    <rect x="-103" y="-38" width="206" height="19" rx="8" fill="{dough +20}" stroke="{dough #a85f22 65}" stroke-width="3"/>
    <scatter shape="sesame" colour="{dough -14}" count="14" shadow="none" area="rect -96 -35 192 13"/>
  </repeat>
  <include part="props"/>
</g>
