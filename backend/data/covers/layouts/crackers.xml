<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <repeat at="0 -62 -6; -60 42 20; 60 42 -24">
    <first>
      <g if-title="crispbread">
        <rect x="-52" y="-35" width="110" height="80" rx="5" fill="#3a1d05" fill-opacity=".18"/>
        <rect x="-55" y="-40" width="110" height="80" rx="5" fill="#c9a06a" stroke="#a87c48" stroke-width="3"/>
      </g>
      <g>
        <circle cx="3" cy="5" r="57" fill="#3a1d05" fill-opacity=".18"/>
        <circle r="56" fill="{dough}" stroke="{dough -14}" stroke-width="3"/>
        <ring shape="crumb" colour="{dough -10}" radius="48" count="26" shadow="none"/>
      </g>
    </first>
    <include part="toast-spread" transform="scale(.55 .78)"/>
    <scatter of="piece" limit="3" coverage=".85" max-extent="18" area="ellipse 0 0 44 38"/>
    <scatter of="herb chilli seed flakes" limit="2" count="7" max-extent="8" area="circle 0 0 34"/>
  </repeat>
</g>
