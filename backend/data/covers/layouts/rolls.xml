<g>
  <include part="table"/>
  <include part="utensil"/>
  <include part="plate" main="{tint}"/>
  <include if-has="puree" unless-has="wrapper flour flatbread" part="liquid" main="{puree +10}" transform="scale(.96)"/>
  <g transform="rotate(-24)">
    <repeat at="-78 -14 0 .92; -30 -22; 18 -26; 66 -40 0 .82">
      <first>
        <include if-food="vine-leaves" part="roll" main="#66793a"/>
        <include if-title="cabbage|sarma|golabki|holubtsi|chard|lettuce|leaf|courgette|spring green|lahano|pepes" unless-has="wrapper" part="roll" main="#bcd182"/>
        <include if-title="aubergine|melanzane" part="roll" main="#a86a48"/>
        <include if-title="tamagoyaki|khandvi|tamales|humitas" part="roll" main="#f7d662"/>
        <include if-title="rice (noodle |breakfast )?rolls" part="roll" main="#f8f2e2"/>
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
