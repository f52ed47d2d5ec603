<g>
  <include part="table"/>
  <include part="utensil"/>
  <include part="plate" main="{tint}"/>
  <g transform="rotate(-24)">
    <repeat at="-78 -14 0 .92; -30 -22; 18 -26; 66 -40 0 .82">
      <first>
        <include if-food="vine-leaves" part="roll" main="#66793a"/>
        <include if-title="cabbage|sarma|golabki|holubtsi|chard|lettuce|leaf" part="roll" main="#bcd182"/>
        <g if-food="rice-paper">
          <include part="roll" main="#f3f0e0"/>
          <scatter of="piece herb" coverage="1.2" max-extent="17" coat="#f8f5e8 32" shadow="none" area="rect -21 -72 42 144"/>
          <path d="M-12 -60V56" stroke="#fff" stroke-opacity=".45" stroke-width="6"/>
        </g>
        <g>
          <include part="roll" main="{dough #e0a045 65}"/>
          <scatter shape="spot" colour="#b46a26" count="10" scale=".6" shadow="none" area="rect -18 -68 36 130"/>
          <ellipse cy="62" rx="19" ry="13" fill="{blend -10}"/>
          <scatter of="piece" count="7" max-extent="7" area="ellipse 0 62 19 13"/>
        </g>
      </first>
    </repeat>
  </g>
  <include part="dipping-sauce" transform="translate(76 52)"/>
  <scatter of="herb seed" limit="2" count="12" area="ellipse -4 94 50 24"/>
</g>
